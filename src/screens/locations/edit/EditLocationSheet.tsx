import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSheetControls } from '../../../components/sheets/SheetHost';
import type { Location } from '../../../domain/location';
import type { LocationNameError } from '../../../domain/locationNames';
import { useUpdateLocation } from '../../../hooks/useLocations';
import { IconPicker } from './IconPicker';
import { LocationNameField } from './LocationNameField';

export function EditLocationSheet({ location }: { location: Location }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const updateLocation = useUpdateLocation();
  const [name, setName] = useState(location.name);
  const [icon, setIcon] = useState(location.icon);
  const [nameError, setNameError] = useState<LocationNameError | null>(null);

  function handleSave() {
    updateLocation.run({ id: location.id, name, icon }, (error) =>
      error ? setNameError(error) : closeSheet(),
    );
  }

  return (
    <Sheet
      title={t('locations.form.editTitle')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <LocationNameField
        value={name}
        error={nameError}
        onChangeText={(text) => {
          setName(text);
          setNameError(null);
        }}
        onSubmitEditing={handleSave}
      />
      <IconPicker icon={icon} onChange={setIcon} />
    </Sheet>
  );
}
