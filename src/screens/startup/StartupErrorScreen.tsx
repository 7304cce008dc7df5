import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { NewerDatabaseError } from '../../database/migrations/migrateDatabase';

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const message = t(
    error instanceof NewerDatabaseError ? 'common.errors.newerDatabase' : 'common.errors.startMessage',
  );
  return (
    <Screen hasPattern>
      <ScrollBody>
        <ErrorState title={t('common.errors.startTitle')} message={message} onRetry={onRetry} />
      </ScrollBody>
    </Screen>
  );
}
