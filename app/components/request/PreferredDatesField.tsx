import { LIMITS } from '@pestwatch/contract';
import { addDays, format, parseISO, startOfDay } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../locales/dates';
import { serverNow } from '../../store/serverClock';
import { Button, DateDialog, Field, IconButton, StatRow } from '../controls';

interface Props {
  dates: string[];
  onChange: (dates: string[]) => void;
  error?: string;
}

export default function PreferredDatesField({
  dates,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation('requests');
  const [picking, setPicking] = useState(false);
  const today = startOfDay(serverNow());
  const last = dates[dates.length - 1];

  return (
    <Field
      label={t('preferredDates')}
      hint={t('form.datesHint', { most: LIMITS.preferredDates })}
      error={error}
    >
      {dates.map(day => (
        <StatRow
          key={day}
          leadingIcon="calendar-day"
          value={formatDay(day)}
          control={
            <IconButton
              icon="xmark"
              label={t('form.removeDate', { day: formatDay(day) })}
              onPress={() => onChange(dates.filter(other => other !== day))}
            />
          }
        />
      ))}
      {dates.length < LIMITS.preferredDates && (
        <Button
          variant="outline"
          icon="calendar-plus"
          label={t('form.addDate')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <DateDialog
          title={t('form.dateTitle')}
          mode="date"
          initial={addDays(last ? parseISO(last) : today, 1)}
          min={today}
          onPick={date => {
            setPicking(false);
            onChange(
              [...new Set([...dates, format(date, 'yyyy-MM-dd')])].sort(),
            );
          }}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
