import { addHours, parseISO, startOfHour } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../locales/dates';
import DateDialog from './DateDialog';
import PickerField from './PickerField';

interface Props {
  label: string;
  /** An ISO instant. */
  value: string | null | undefined;
  onChange: (instant: string) => void;
  /** Where the picker starts while there is no value, in place of the next hour. */
  suggested?: Date;
  min?: Date;
  error?: string | null;
}

export default function DateTimeField({
  label,
  value,
  onChange,
  suggested,
  min,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      label={label}
      icon="clock"
      choice={value ? formatInstant(value) : undefined}
      placeholder={t('chooseDateTime')}
      error={error}
    >
      {close => (
        <DateDialog
          title={label}
          mode="datetime"
          initial={
            value
              ? parseISO(value)
              : (suggested ?? startOfHour(addHours(min ?? new Date(), 1)))
          }
          min={min}
          onDismiss={close}
          onPick={date => {
            close();
            onChange(date.toISOString());
          }}
        />
      )}
    </PickerField>
  );
}
