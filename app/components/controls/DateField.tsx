import { clamp, endOfDay, format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatDay } from '../../locales/dates';
import ChoiceButton from './ChoiceButton';
import DateDialog from './DateDialog';
import Field from './Field';

/** Every date here is a plain `YYYY-MM-DD`. */
interface Props {
  label: string;
  value: string | null | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  error?: string | null;
  placeholder?: string;
  onClear?: () => void;
}

export default function DateField({
  label,
  value,
  onChange,
  min,
  max,
  error,
  placeholder,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const earliest = min ? parseISO(min) : undefined;
  const latest = max ? endOfDay(parseISO(max)) : undefined;
  const now = new Date();

  function clear(): void {
    setOpen(false);
    onClear?.();
  }

  return (
    <Field label={label} error={error}>
      <ChoiceButton
        label={label}
        icon="calendar-day"
        choice={value ? formatDay(value) : undefined}
        placeholder={placeholder ?? t('chooseDate')}
        invalid={!!error}
        open={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <DateDialog
          title={label}
          mode="date"
          initial={
            value
              ? parseISO(value)
              : clamp(now, {
                  start: earliest ?? 0,
                  end: latest ?? Math.max(+now, +(earliest ?? 0)),
                })
          }
          min={earliest}
          max={latest}
          onClear={value && onClear ? clear : undefined}
          onDismiss={() => setOpen(false)}
          onPick={date => {
            setOpen(false);
            onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </Field>
  );
}
