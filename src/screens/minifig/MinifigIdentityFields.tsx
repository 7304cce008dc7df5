import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { FormTextField } from '../../components/form/FormTextField';
import { SummaryCard } from '../../components/form/SummaryCard';
import { ItemImage } from '../../components/items/ItemImage';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { CatalogMinifig } from '../../domain/catalog';
import type { MinifigFormValues } from '../../domain/itemFormSchemas';
import { MinifigSearchSheet } from './MinifigSearchSheet';

/** A catalog figure, or else the name of a custom one. */
export function MinifigIdentityFields() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { control, setValue, getValues } = useFormContext<MinifigFormValues>();
  const catalogMinifig = useWatch({ control, name: 'catalogMinifig' });

  function selectMinifig(minifig: CatalogMinifig | null) {
    setValue('catalogMinifig', minifig, { shouldDirty: true });
    setValue('customName', minifig ? null : '', { shouldDirty: true });
  }

  if (catalogMinifig) {
    const { figNum, name, imageUrl } = catalogMinifig;
    const image = <ItemImage kind="minifig" seed={figNum} imageUrl={imageUrl} size={56} />;
    return (
      <SummaryCard image={image} name={name} description={figNum}>
        <IconButton
          isPlain
          icon="times-circle"
          accessibilityLabel={t('items.minifig.clear')}
          onPress={() => selectMinifig(null)}
        />
      </SummaryCard>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          isTitleStrong
          icon="search"
          title={t('items.minifig.findInCatalog')}
          subtitle={t('items.minifig.findHint')}
          onPress={() =>
            openSheet(
              <MinifigSearchSheet initialQuery={getValues('customName') ?? ''} onSelect={selectMinifig} />,
            )
          }
        />
      </RowGroup>
      <FormTextField
        name="customName"
        label={t('common.name')}
        placeholder={t('items.minifig.namePlaceholder')}
        autoCapitalize="words"
      />
    </>
  );
}
