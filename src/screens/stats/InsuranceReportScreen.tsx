import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/Headers';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { BottomBar, Screen } from '../../components/Screen';
import { SummaryBody } from '../../components/SummaryBody';
import { useScopeName } from '../../hooks/useCollectionName';
import { useValueTotals } from '../../hooks/useItems';
import { usePrintInventory } from '../../hooks/useReports';
import { useFormatters } from '../../hooks/useSettings';
import { describeItemCounts, describeOmissions, joinDetails } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';

export function InsuranceReportScreen({ route: { params: filter } }: ScreenProps<'InsuranceReport'>) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const totalsQuery = useValueTotals(filter);
  const scopeName = useScopeName(filter.collectionId);
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const sharePdf = usePrintInventory({ filter, scopeName, includesPhotos }, 'share');
  const printPdf = usePrintInventory({ filter, scopeName, includesPhotos }, 'print');

  return (
    <Screen>
      <ScreenHeader title={t('reports.insurance.title')} />
      <SummaryBody
        icon="file-pdf"
        title={t('reports.insurance.documentTitle')}
        message={t('reports.insurance.hint')}
      >
        <QueryView query={totalsQuery}>
          {(totals) => (
            <RowGroup>
              <ListRow icon="layer-group" title={scopeName} subtitle={describeItemCounts(t, totals)} />
              <ListRow
                icon="coins"
                title={formatAmount(totals.value)}
                subtitle={joinDetails([t('stats.value'), describeOmissions(t, totals)])}
              />
              <SwitchRow
                icon="camera"
                title={t('reports.insurance.includePhotos')}
                subtitle={t('reports.insurance.includePhotosHint')}
                isOn={includesPhotos}
                onChange={setIncludesPhotos}
              />
            </RowGroup>
          )}
        </QueryView>
        <Banner
          icon="lock"
          color="info"
          title={t('reports.insurance.privacyTitle')}
          message={t('reports.insurance.privacyMessage')}
        />
      </SummaryBody>
      <BottomBar>
        <Button
          icon="share-alt"
          label={t('reports.insurance.share')}
          isBusy={sharePdf.isPending}
          isDisabled={printPdf.isPending}
          onPress={sharePdf.run}
        />
        <Button
          variant="secondary"
          icon="print"
          label={t('reports.insurance.print')}
          isBusy={printPdf.isPending}
          isDisabled={sharePdf.isPending}
          onPress={printPdf.run}
        />
      </BottomBar>
    </Screen>
  );
}
