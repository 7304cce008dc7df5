import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ScreenHeader } from '../../../components/Headers';
import { Screen, ScrollBody } from '../../../components/Screen';
import { ScannerPanel } from '../../../components/scanner/ScannerPanel';
import { parseLocationLink } from '../../../domain/locationLink';
import { useOpenLocationLink } from '../../../hooks/useLocationLinks';
import { showToast } from '../../../store/toastStore';

export function LabelScanScreen() {
  const { t } = useTranslation();
  const openLocationLink = useOpenLocationLink();

  function handleCode(code: string) {
    const locationId = parseLocationLink(code);
    if (locationId) openLocationLink(locationId);
    else showToast({ message: t('locations.labels.notALabel'), tone: 'error' });
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('locations.labels.scan')} />
      <ScrollBody>
        <ScannerPanel hint={t('locations.labels.scanHint')} onCode={handleCode} />
        <AppText variant="label" color="textMuted" isCentered>
          {t('locations.labels.cameraTip')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
