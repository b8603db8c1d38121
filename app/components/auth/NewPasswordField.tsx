import { LIMITS } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../controls';
import { FIELD_KINDS } from './fieldKinds';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  shape?: 'pill';
  onSubmitEditing: () => void;
}

export default function NewPasswordField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...FIELD_KINDS.newPassword}
      {...props}
      returnKeyType="go"
      hint={t('passwordHint', { count: LIMITS.passwordMin })}
    />
  );
}
