import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate, toLocalDate } from '../../domain/dates';
import type { DatePicker, DatePickerProps } from '../device';

function toPickerOptions({ date, maxDate, onChange }: DatePickerProps) {
  return {
    value: toLocalDate(date),
    maximumDate: toLocalDate(maxDate),
    onValueChange: (_event: unknown, chosenDate: Date) => onChange(toCalendarDate(chosenDate)),
  };
}

function InlineCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="inline"
      locale={props.language}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={props.accentColor}
    />
  );
}

/** The library's own component reopens the dialog whenever a handler changes, which resets the selection. */
function DialogCalendar(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...toPickerOptions(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function createDatePickerAdapter(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Calendar: DialogCalendar }
    : { presentation: 'inline', Calendar: InlineCalendar };
}
