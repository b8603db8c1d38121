import { format, isValid, parseISO } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';
import type { InlineDatePickerProps } from './types';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
} as const;

export default function InlineDatePicker({
  mode,
  value,
  onChange,
  label,
  dark,
  minimumDate,
  maximumDate,
}: InlineDatePickerProps): ReactElement {
  const { type, pattern } = INPUTS[mode];
  // A half-typed date reads as empty, and writing the old one back would undo the typing.
  const [halfTyped, setHalfTyped] = useState<string>();

  function change(text: string): void {
    const date = parseISO(text);
    setHalfTyped(isValid(date) ? undefined : text);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={type}
      aria-label={label}
      value={halfTyped ?? format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={event => change(event.target.value)}
      onBlur={() => setHalfTyped(undefined)}
      style={{ ...field, colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}

const field: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 52,
  padding: '0 16px',
  border: '1px solid GrayText',
  borderRadius: 16,
  background: 'transparent',
  font: '16px Poppins-Medium',
};
