import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={{ flexGrow: 1, padding: spacing.xl }}
    />
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message?: string;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="exclamation-triangle"
      iconColor="danger"
      title={title}
      message={message ?? t('common.errors.dataIsSafe')}
    >
      <Button icon="redo" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, and otherwise renders its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.isError) return <ErrorState title={t('common.errors.loadTitle')} onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingIndicator /> : children(query.data);
}
