import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/Headers';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import type { LocationNode } from '../../../domain/locationTree';
import { useLocationAudit } from '../../../hooks/useLocationAudit';
import type { ScreenProps } from '../../../navigation/types';
import { LocationView } from '../LocationView';
import { AuditChecklist } from './AuditChecklist';
import { AuditResults } from './AuditResults';

function AuditSteps({ node }: { node: LocationNode }) {
  const { t } = useTranslation();
  const audit = useLocationAudit(node);
  const [isComplete, setIsComplete] = useState(false);
  useDiscardGuard(audit.hasObservations && !isComplete);

  return (
    <>
      <ScreenHeader isModal title={t('locations.audit.title', { name: node.name })} />
      <QueryView query={audit.expectedQuery}>
        {(expectedItems) =>
          isComplete ? (
            <AuditResults node={node} audit={audit} onResume={() => setIsComplete(false)} />
          ) : (
            <AuditChecklist
              node={node}
              audit={audit}
              expectedItems={expectedItems}
              onFinish={() => audit.completeAudit(() => setIsComplete(true))}
            />
          )
        }
      </QueryView>
    </>
  );
}

export function LocationAuditScreen({ route }: ScreenProps<'LocationAudit'>) {
  return (
    <Screen>
      <LocationView locationId={route.params.locationId}>{(node) => <AuditSteps node={node} />}</LocationView>
    </Screen>
  );
}
