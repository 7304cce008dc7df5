import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../../components/TextField';
import type { Location } from '../../../domain/location';
import type { LocationNameError } from '../../../domain/locationNames';

/** Holds the name and the icon of a location form. Editing the name clears its error. */
export function useLocationForm(initialValues: Pick<Location, 'name' | 'icon'>) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialValues.name);
  const [icon, setIcon] = useState(initialValues.icon);
  const [nameError, setNameError] = useState<LocationNameError | null>(null);

  const nameFieldProps: TextFieldProps = {
    label: t('common.name'),
    returnKeyType: 'done',
    value: name,
    errorMessage:
      nameError === 'nameHasSeparator'
        ? t('locations.form.nameHasSeparator')
        : nameError && t(`common.errors.${nameError}`),
    onChangeText: (text) => {
      setName(text);
      setNameError(null);
    },
  };

  return { name, icon, setIcon, setNameError, nameFieldProps };
}
