import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSheetControls } from '../../../components/sheets/SheetHost';
import type { Location } from '../../../domain/location';
import { useUpdateLocation } from '../../../hooks/useLocations';
import { IconPicker } from './IconPicker';
import { useLocationForm } from './useLocationForm';

export function EditLocationSheet({ location }: { location: Location }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const updateLocation = useUpdateLocation();
  const { name, icon, setIcon, setNameError, nameFieldProps } = useLocationForm(location);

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
      <TextField {...nameFieldProps} onSubmitEditing={handleSave} />
      <IconPicker icon={icon} onChange={setIcon} />
    </Sheet>
  );
}
