import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { BottomBar } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { usePrintLocationLabels } from '../../../hooks/useLocationLabels';
import { joinDetails } from '../../../i18n/descriptions';
import { LABELS_PER_PAGE } from '../../../services/labels/labelSheet';
import type { PdfDestination } from '../../../services/reports/printDocument';

export function LabelOutputBar({ locationIds }: { locationIds: ReadonlySet<string> }) {
  const { t } = useTranslation();
  const printLabels = usePrintLocationLabels();
  const [progress, setProgress] = useState(0);
  const count = locationIds.size;
  const isDisabled = count === 0 || printLabels.isPending;
  const summary = joinDetails([
    t('locations.labels.labelCount', { count }),
    t('locations.labels.pageCount', { count: Math.ceil(count / LABELS_PER_PAGE) }),
  ]);

  function createPdf(destination: PdfDestination) {
    setProgress(0);
    printLabels.run({ locationIds, destination, onProgress: setProgress });
  }

  return (
    <BottomBar>
      <AppText accessibilityLiveRegion="polite" variant="label" color="textMuted" isCentered>
        {count === 0 ? t('locations.labels.noneSelected') : summary}
      </AppText>
      {printLabels.isPending && <ProgressBar fraction={progress} accessibilityLabel={t('common.loading')} />}
      <Row wraps>
        <Button
          fills
          variant="secondary"
          icon="share-alt"
          label={t('locations.labels.share')}
          isDisabled={isDisabled}
          onPress={() => createPdf('share')}
        />
        <Button
          fills
          icon="print"
          label={t('locations.labels.print')}
          isDisabled={isDisabled}
          onPress={() => createPdf('print')}
        />
      </Row>
    </BottomBar>
  );
}
