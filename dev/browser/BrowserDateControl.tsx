import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import type { DateControlProps } from '../../src/device/datePicker';
import { useTheme } from '../../src/providers/ThemeProvider';
import { FONT_FAMILIES, RADII } from '../../src/theme/tokens';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateControl({ mode, value, minimum, maximum, onChange }: DateControlProps) {
  const { colors, scheme } = useTheme();
  const formatValue = (instant: number | undefined) =>
    instant === undefined ? undefined : lightFormat(instant, PATTERNS[mode]);

  return (
    <input
      type={mode}
      aria-label={mode}
      defaultValue={formatValue(value)}
      min={formatValue(minimum)}
      max={formatValue(maximum)}
      onChange={({ target }) => {
        const date = parse(target.value, PATTERNS[mode], value);
        if (target.validity.valid && isValid(date)) onChange(date.getTime());
      }}
      style={{
        width: '100%',
        padding: 14,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.field,
        outlineColor: colors.brand,
        background: colors.surface,
        color: colors.primary,
        colorScheme: scheme,
        fontFamily: FONT_FAMILIES.medium,
        fontSize: 18,
      }}
    />
  );
}
