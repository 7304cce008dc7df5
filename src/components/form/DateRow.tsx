import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { CalendarDate } from '../../domain/dates';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters, useSetting } from '../../hooks/useSettings';
import type { DatePickerProps } from '../../platform/device';
import { getToday } from '../../services/AppContext';
import { useTheme } from '../../theme/ThemeContext';
import { Button, IconButton } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../sheets/SheetHost';

function ThemedCalendar(props: Pick<DatePickerProps, 'date' | 'onChange' | 'onDismiss'>) {
  const context = useAppContext();
  const { isDark, colors } = useTheme();
  const language = useSetting('language');
  const { Calendar } = context.datePicker;
  return (
    <Calendar
      {...props}
      maxDate={getToday(context)}
      language={language}
      isDark={isDark}
      accentColor={colors.accent}
    />
  );
}

interface CalendarSheetProps {
  title: string;
  initialDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
}

/** An inline calendar also reports a change of month or year, so only Done confirms the date. */
function CalendarSheet({ title, initialDate, onConfirm }: CalendarSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const [date, setDate] = useState(initialDate);

  function handleDone() {
    closeSheet();
    onConfirm(date);
  }

  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={handleDone} />}>
      <ThemedCalendar date={date} onChange={setDate} onDismiss={closeSheet} />
    </Sheet>
  );
}

interface DateRowProps {
  title: string;
  icon: IconName;
  date: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

/** Picks an optional date that is not in the future. */
export function DateRow({ title, icon, date, onChange }: DateRowProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const openSheet = useOpenSheet();
  const { formatDate } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const initialDate = date ?? getToday(context);

  function openPicker() {
    Keyboard.dismiss();
    if (context.datePicker.presentation === 'dialog') setIsDialogOpen(true);
    else openSheet(<CalendarSheet title={title} initialDate={initialDate} onConfirm={onChange} />);
  }

  function handleDialogChange(pickedDate: CalendarDate) {
    setIsDialogOpen(false);
    onChange(pickedDate);
  }

  const clearButton = date && (
    <IconButton
      isPlain
      icon="times-circle"
      accessibilityLabel={t('items.editor.clearField', { field: title })}
      onPress={() => onChange(null)}
    />
  );
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={date ? formatDate(date) : t('items.editor.notSet')}
        action={clearButton}
        onPress={openPicker}
      />
      {isDialogOpen && (
        <ThemedCalendar
          date={initialDate}
          onChange={handleDialogChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
