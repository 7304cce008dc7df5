import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { FieldError, TextField } from '../../../components/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSheetControls } from '../../../components/sheets/SheetHost';
import { DEFAULT_LOCATION_ICON } from '../../../domain/location';
import {
  createNumberedNames,
  MAX_NUMBERED_LOCATION_COUNT,
  parseLocationCount,
} from '../../../domain/locationNames';
import type { LocationNode } from '../../../domain/locationTree';
import { abbreviateText } from '../../../domain/text';
import { useCreateLocations, useLocationTree } from '../../../hooks/useLocations';
import { showToast } from '../../../store/toastStore';
import { IconPicker } from './IconPicker';
import { useLocationForm } from './useLocationForm';

const COUNT_FIELD_WIDTH = 96;

/** Creates one location, or a numbered series. A null `parent` is the top level. */
export function NewLocationSheet({ parent }: { parent: LocationNode | null }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const { data: tree } = useLocationTree();
  const createLocations = useCreateLocations();
  // The names are those at opening, so that the preview does not renumber when the save completes.
  const [siblingNames] = useState(() => (parent?.children ?? tree?.roots ?? []).map(({ name }) => name));
  const { name, icon, setIcon, setNameError, nameFieldProps } = useLocationForm({
    name: '',
    icon: parent ? 'box' : DEFAULT_LOCATION_ICON,
  });
  const [countText, setCountText] = useState('1');

  const count = parseLocationCount(countText);
  const isSeries = count !== null && count > 1 && name.trim() !== '';
  const names = isSeries ? createNumberedNames(name, count, siblingNames) : [name];

  function handleSave() {
    if (count === null) return;
    createLocations.run({ parentId: parent?.id ?? null, names, icon }, (error) => {
      if (error) return setNameError(error);
      closeSheet();
      showToast({ message: t('locations.form.created', { count }) });
    });
  }

  return (
    <Sheet
      title={t('locations.form.newTitle')}
      subtitle={parent ? t('locations.form.parent', { name: abbreviateText(parent.name) }) : undefined}
      footer={<Button label={t('locations.form.create', { count: count ?? 1 })} onPress={handleSave} />}
    >
      <Row align="flex-start">
        <Column fills>
          <TextField
            {...nameFieldProps}
            autoFocus
            placeholder={t(parent ? 'locations.form.childPlaceholder' : 'locations.form.rootPlaceholder')}
            onSubmitEditing={handleSave}
          />
        </Column>
        <Column style={{ width: COUNT_FIELD_WIDTH }}>
          <TextField
            label={t('locations.form.count')}
            keyboardType="number-pad"
            selectTextOnFocus
            value={countText}
            onChangeText={setCountText}
          />
        </Column>
      </Row>
      {count === null ? (
        <FieldError message={t('locations.form.invalidCount', { maximum: MAX_NUMBERED_LOCATION_COUNT })} />
      ) : (
        <AppText
          accessibilityLiveRegion="polite"
          variant="label"
          color={isSeries ? 'accentText' : 'textMuted'}
        >
          {isSeries
            ? t('locations.form.series', { first: names[0], last: names.at(-1) })
            : t('locations.form.seriesHint')}
        </AppText>
      )}
      <IconPicker icon={icon} onChange={setIcon} />
    </Sheet>
  );
}
