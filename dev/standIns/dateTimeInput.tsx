import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactNode } from 'react';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { DateTimeInputProps } from '@/services/DateTimeInput';
import { toLocalDate } from '@/utils/dates';

export function DateTimeInputStandIn({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimeInputProps): ReactNode {
  const parts = { date: toLocalDate(value), time: lightFormat(value, 'HH:mm') };

  function changePart(text: string): void {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = parseISO(`${nextParts.date}T${nextParts.time}`);
    if (text && isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      min={mode === 'date' && minimumDate ? toLocalDate(minimumDate) : undefined}
      max={mode === 'date' && maximumDate ? toLocalDate(maximumDate) : undefined}
      onChange={(event) => changePart(event.target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: '0 12px',
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.card,
  backgroundColor: colors.card,
  color: colors.title,
  font: '16px system-ui, sans-serif',
};
