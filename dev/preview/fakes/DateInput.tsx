import type { DatePickerProps } from '../../../src/platform/device';

export function DateInput({ date, maxDate, isDark, accentColor, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      min="1900-01-01"
      max={maxDate}
      required
      onChange={({ currentTarget }) => currentTarget.validity.valid && onChange(currentTarget.value)}
      style={{
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        background: 'none',
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px Roboto, sans-serif',
      }}
    />
  );
}
