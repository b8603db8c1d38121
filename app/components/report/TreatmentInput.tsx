import type { TreatmentField } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterPills, TextField } from '../controls';
import { useEditReport, useReport } from './reportContext';
import { useRecentValues } from './useRecentValues';

const SHORTCUTS = 3;
const LABEL_CHARS = 60;

const shortened = (text: string): string =>
  text.length > LABEL_CHARS ? `${text.slice(0, LABEL_CHARS)}…` : text;

export default function TreatmentInput({
  id,
  label,
  multiline,
}: TreatmentField): ReactElement {
  const { t } = useTranslation('report');
  const edit = useEditReport();
  const [value, error] = useReport(
    (fields, problems) =>
      [
        fields.treatmentRecord[id] ?? '',
        problems[`treatmentRecord.${id}`],
      ] as const,
  );
  const recent = useRecentValues(job => [job.treatmentRecord[id]]).slice(
    0,
    SHORTCUTS,
  );

  const change = (text: string): void =>
    edit(({ treatmentRecord: { [id]: _old, ...others } }) => ({
      treatmentRecord: text ? { ...others, [id]: text } : others,
    }));

  // A shortcut never replaces what was typed.
  const offersRecent = recent.length > 0 && (!value || recent.includes(value));
  return (
    <View>
      <TextField
        label={label}
        multiline={multiline}
        value={value}
        error={error}
        onChangeText={change}
      />
      {offersRecent && (
        <FilterPills
          wrap
          label={t('treatment.recent', { label })}
          options={recent.map(text => ({
            value: text,
            label: shortened(text),
          }))}
          value={value}
          onChange={change}
        />
      )}
    </View>
  );
}
