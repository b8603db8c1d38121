import { LIMITS } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../controls';
import { useEditReport, useReport } from './reportContext';

export default function NotesField(): ReactElement {
  const { t } = useTranslation('report');
  const edit = useEditReport();
  const [notes, error] = useReport(
    (fields, problems) => [fields.notes, problems.notes] as const,
  );
  const count = t('notes.count', {
    used: notes.length.toLocaleString('en'),
    most: LIMITS.notesChars.toLocaleString('en'),
  });
  // No maxLength: it would cut pasted text without a word.
  return (
    <TextField
      multiline
      label={t('field.notes')}
      placeholder={t('notes.placeholder')}
      value={notes}
      error={error && `${error} ${count}`}
      hint={count}
      onChangeText={next => edit({ notes: next })}
    />
  );
}
