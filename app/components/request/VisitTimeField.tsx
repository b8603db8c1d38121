import {
  instantAt,
  wallTimeIn,
  zoneName,
  type InspectionRequest,
} from '@pestwatch/contract';
import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone, visitZone } from '../../locales/dates';
import { serverNow } from '../../store/serverClock';
import { DateTimeField } from '../controls';
import { suggestedVisit } from './suggestedVisit';

interface Props {
  request: InspectionRequest;
  /** An ISO instant. */
  value: string | null;
  onChange: (instant: string) => void;
  error?: string;
}

/** Picks a time by the business's clock, wherever the device is. */
export default function VisitTimeField({
  request,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation('requests');
  const zone = visitZone(request.timeZone);
  // The picker knows only the device's zone, so it is given a local date with the same clock time.
  const toPicker = (instant: Date): Date => parseISO(wallTimeIn(zone, instant));
  const fromPicker = (picked: string): Date =>
    instantAt(zone, format(parseISO(picked), "yyyy-MM-dd'T'HH:mm"));
  const now = toPicker(serverNow());

  return (
    <DateTimeField
      label={
        request.timeZone === deviceTimeZone()
          ? t('move.when')
          : t('move.whenIn', { zone: zoneName(zone) })
      }
      value={value && toPicker(parseISO(value)).toISOString()}
      suggested={suggestedVisit(request.preferredDates, now)}
      min={now}
      error={error}
      onChange={picked => onChange(fromPicker(picked).toISOString())}
    />
  );
}
