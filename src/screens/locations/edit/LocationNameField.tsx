import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import type { LocationNameError } from '../../../domain/locationNames';

interface LocationNameFieldProps extends Omit<TextFieldProps, 'label' | 'errorMessage'> {
  error: LocationNameError | null;
}

export function LocationNameField({ error, ...props }: LocationNameFieldProps) {
  const { t } = useTranslation();
  const errorMessage =
    error === 'nameHasSeparator'
      ? t('locations.form.nameHasSeparator')
      : error && t(`common.errors.${error}`);
  return <TextField label={t('common.name')} returnKeyType="done" errorMessage={errorMessage} {...props} />;
}
