import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { FieldPair } from '../../components/form/FieldPair';
import { FormTextField } from '../../components/form/FormTextField';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { SetFormValues } from '../../domain/itemFormSchemas';
import { useThemeName } from '../../hooks/useThemeName';
import { ThemePickerSheet } from './ThemePickerSheet';

export function CustomSetFields() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { field: theme } = useController<SetFormValues, 'customSet.themeId'>({ name: 'customSet.themeId' });
  const themeName = useThemeName(theme.value);
  const optionalNumberProps = {
    keyboardType: 'number-pad',
    placeholder: t('items.editor.optional'),
  } as const;
  const clearThemeButton = theme.value !== null && (
    <IconButton
      isPlain
      icon="times-circle"
      accessibilityLabel={t('items.editor.clearField', { field: t('common.theme') })}
      onPress={() => theme.onChange(null)}
    />
  );
  return (
    <>
      <FormTextField
        name="customSet.setNum"
        label={t('items.editor.setNumber')}
        placeholder={t('items.editor.setNumberPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField name="customSet.name" label={t('common.name')} autoCapitalize="words" />
      <FieldPair>
        <FormTextField name="customSet.year" label={t('items.editor.year')} {...optionalNumberProps} />
        <FormTextField name="customSet.numParts" label={t('items.editor.pieces')} {...optionalNumberProps} />
      </FieldPair>
      <RowGroup>
        <ListRow
          icon="shapes"
          title={t('common.theme')}
          value={themeName ?? t('items.editor.notSet')}
          action={clearThemeButton}
          onPress={() => openSheet(<ThemePickerSheet onSelect={({ id }) => theme.onChange(id)} />)}
        />
      </RowGroup>
    </>
  );
}
