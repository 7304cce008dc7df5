import { useController, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemFormError, MinifigFormValues, SetFormValues } from '../../domain/itemFormSchemas';
import { TextField, type TextFieldProps } from '../TextField';

type FormValues = SetFormValues & MinifigFormValues;

type TextFieldName = FieldPathByValue<FormValues, string | null | undefined>;

/** A TextField that is bound to a field of the enclosing item form, and shows its error. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: TextFieldName }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<FormValues, TextFieldName>({ name });
  const error = fieldState.error?.message as ItemFormError | undefined;
  const isNameError = error === 'nameRequired' || error === 'nameTooLong';
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      errorMessage={error && t(isNameError ? `common.errors.${error}` : `items.errors.${error}`)}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
