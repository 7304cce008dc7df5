import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Stack';
import { useAnnouncement } from '../../../components/accessibility';
import { ScannerPanel } from '../../../components/scanner/ScannerPanel';
import { SetNumberField } from '../../../components/scanner/SetNumberField';
import { useCodeLookup } from '../../../components/scanner/useCodeLookup';
import type { AuditScan } from '../../../domain/locationAudit';
import type { LocationAudit } from '../../../hooks/useLocationAudit';
import { useLocationPath } from '../../../hooks/useLocations';

const SCAN_APPEARANCE = {
  found: { icon: 'check-circle', color: 'success' },
  repeated: { icon: 'redo', color: 'textMuted' },
  misplaced: { icon: 'exchange-alt', color: 'warning' },
  unowned: { icon: 'question-circle', color: 'info' },
} as const;

function ScanBanner({ scan }: { scan: AuditScan }) {
  const { t } = useTranslation();
  const locationId = scan.status === 'unowned' ? null : scan.item.locationId;
  const path = useLocationPath(locationId);
  const messageKey = scan.status === 'misplaced' && locationId === null ? 'unassigned' : scan.status;
  const message = t(`locations.audit.scan.${messageKey}`, { path });
  useAnnouncement(`${scan.item.name}: ${message}`);
  return <Banner {...SCAN_APPEARANCE[scan.status]} title={scan.item.name} message={message} />;
}

export function AuditScanner({ audit: { lastScan, recordScan, clearLastScan } }: { audit: LocationAudit }) {
  const { t } = useTranslation();
  const { handleCode, handleNumber, notice } = useCodeLookup({
    onSet: ({ setNum, name, imageUrl }) => recordScan({ kind: 'set', number: setNum, name, imageUrl }),
    onMinifig: ({ figNum, name, imageUrl }) =>
      recordScan({ kind: 'minifig', number: figNum, name, imageUrl }),
    // The location's own label is often in the picture, and must not interrupt the audit.
    onLocationLabel: () => undefined,
    onUnresolved: clearLastScan,
  });
  return (
    <Column>
      {/* The field and the result precede the camera, so that the keyboard covers neither. */}
      <SetNumberField onSubmit={handleNumber} />
      {notice ?? (lastScan && <ScanBanner scan={lastScan} />)}
      <ScannerPanel isCompact hint={t('locations.audit.scanHint')} onCode={handleCode} />
    </Column>
  );
}
