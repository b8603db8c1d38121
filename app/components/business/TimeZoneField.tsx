import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PickerField from '../controls/PickerField';
import TimeZoneDialog from './TimeZoneDialog';
import { cityOf } from './timeZones';

interface Props {
  value: string;
  onChange: (zone: string) => void;
  error?: string;
}

export default function TimeZoneField({
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  return (
    <PickerField
      label={t('zone.label')}
      icon="clock"
      choice={t('zone.choice', { city: cityOf(value) })}
      placeholder={t('common:choose')}
      error={error}
    >
      {close => (
        <TimeZoneDialog
          value={value}
          onDismiss={close}
          onPick={zone => {
            close();
            onChange(zone);
          }}
        />
      )}
    </PickerField>
  );
}
