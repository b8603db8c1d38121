import { addHours, parseISO, startOfHour } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatInstant } from '../../locales/dates';
import ChoiceButton from './ChoiceButton';
import DateDialog from './DateDialog';
import Field from './Field';

interface Props {
  label: string;
  /** An ISO instant. */
  value: string | null | undefined;
  onChange: (instant: string) => void;
  min?: Date;
  error?: string | null;
}

export default function DateTimeField({
  label,
  value,
  onChange,
  min,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} error={error}>
      <ChoiceButton
        label={label}
        icon="clock"
        choice={value ? formatInstant(value) : undefined}
        placeholder={t('chooseDateTime')}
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
          mode="datetime"
          initial={
            value
              ? parseISO(value)
              : startOfHour(addHours(min ?? new Date(), 1))
          }
          min={min}
          onDismiss={() => setOpen(false)}
          onPick={date => {
            setOpen(false);
            onChange(date.toISOString());
          }}
        />
      )}
    </Field>
  );
}
