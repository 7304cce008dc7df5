import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatSetNumber } from '../../domain/setNumber';
import { joinDetails } from '../../i18n/descriptions';
import type { ExportFormat, ExportPreview } from '../../services/export/exportService';
import { RowListSection } from '../import/RowList';

export function ExportContent({ format, preview }: { format: ExportFormat; preview: ExportPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileName, copyCount: count, omittedSets } = preview;
  return (
    <>
      {count === 0 ? (
        <Banner
          icon="info-circle"
          color="info"
          title={t('importExport.export.nothing')}
          message={t(`importExport.export.${format}.empty`)}
          actionLabel={t('common.add')}
          onPress={() => navigation.navigate('Add')}
        />
      ) : (
        <>
          <RowGroup>
            <ListRow
              isTitleStrong
              icon={format === 'wantList' ? 'file-code' : 'file-csv'}
              title={t(format === 'collectionCsv' ? 'common.itemCount' : 'common.setCount', { count })}
              subtitle={fileName}
            />
          </RowGroup>
          <AppText variant="label" color="textMuted">
            {t(`importExport.export.${format}.usage`)}
          </AppText>
        </>
      )}
      <RowListSection
        title={t('importExport.export.omitted', { count: omittedSets.length })}
        items={omittedSets}
        getRowProps={({ setNum, name, isCustom }) => ({
          icon: 'minus',
          iconColor: 'textMuted',
          title: name,
          subtitle: joinDetails([
            formatSetNumber(setNum),
            t(isCustom ? 'importExport.export.omittedCustom' : 'importExport.export.omittedNumber'),
          ]),
        })}
      />
    </>
  );
}
