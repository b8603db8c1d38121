import { clamp, endOfDay, format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../locales/dates';
import DateDialog from './DateDialog';
import PickerField from './PickerField';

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
  const earliest = min ? parseISO(min) : undefined;
  const latest = max ? endOfDay(parseISO(max)) : undefined;
  const now = new Date();

  return (
    <PickerField
      label={label}
      icon="calendar-day"
      choice={value ? formatDay(value) : undefined}
      placeholder={placeholder ?? t('chooseDate')}
      error={error}
    >
      {close => (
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
          onClear={
            value && onClear
              ? () => {
                  close();
                  onClear();
                }
              : undefined
          }
          onDismiss={close}
          onPick={date => {
            close();
            onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </PickerField>
  );
}
