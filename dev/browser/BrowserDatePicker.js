const INPUT_STYLE = {
  alignSelf: 'stretch',
  minHeight: 48,
  margin: '12px 0',
  padding: '0 14px',
  border: '1px solid rgba(128, 140, 155, 0.4)',
  borderRadius: 12,
  background: 'transparent',
  font: '16px Nunito-Regular, sans-serif',
};

export function BrowserDatePicker({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isDark,
  accessibilityLabel,
}) {
  const colorScheme = isDark ? 'dark' : 'light';
  // The phone's wheel cannot produce an empty or out-of-range date, so neither is reported.
  const handleChange = ({target}) => target.validity.valid && onChange(target.value);

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      style={{...INPUT_STYLE, colorScheme}}
    />
  );
}
