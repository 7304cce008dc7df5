import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '../../components/ListRow';
import { ItemImage } from '../../components/items/ItemImage';
import type { ImportEntry, ImportOptions } from '../../domain/import/importPlan';
import { formatLocationPath } from '../../domain/location';
import { formatSetNumber } from '../../domain/setNumber';
import { useImportPlan, type OpenedFile } from '../../hooks/useImport';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';
import { RowListSheet } from './RowList';

/** Queries the plan itself, because it can open before the plan for the latest `options` is computed. */
export function EntryListSheet({ openedFile, options }: { openedFile: OpenedFile; options: ImportOptions }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const entries = useImportPlan(openedFile, options).data?.entries ?? [];

  function getRowProps({ identity, buildState, copyCount, details }: ImportEntry): ListRowProps {
    const { pricePaidCents, currency, purchaseDate, collectionName, locationPath } = details;
    const isSet = identity.kind === 'set';
    const { name, imageUrl } = isSet ? identity.set : identity.minifig;
    const copyDetails = joinDetails([
      isSet ? formatSetNumber(identity.set.setNum) : t('common.minifig'),
      isSet && t(`common.buildState.${buildState}`),
      pricePaidCents !== null && formatMoney({ cents: pricePaidCents, currency }),
      isSet && purchaseDate && formatDate(purchaseDate),
    ]);
    const placement = joinDetails([collectionName, formatLocationPath(locationPath)]);
    return {
      leading: (
        <ItemImage
          kind={identity.kind}
          seed={isSet ? identity.set.setNum : name}
          imageUrl={imageUrl}
          size={48}
        />
      ),
      isTitleStrong: true,
      title: copyCount > 1 ? `${copyCount} × ${name}` : name,
      subtitle: [copyDetails, placement].filter(Boolean).join('\n'),
    };
  }

  return (
    <RowListSheet title={t('importExport.import.entriesTitle')} items={entries} getRowProps={getRowProps} />
  );
}
