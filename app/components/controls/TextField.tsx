import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Field from './Field';
import IconButton from './IconButton';
import InputBox, { type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** A password: hidden, with a button to show it. */
  secret?: boolean;
}

export default function TextField({
  label,
  error,
  hint,
  secret,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const secrecy: InputBoxProps = {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={revealed ? 'eye-slash' : 'eye'}
        label={t(revealed ? 'conceal' : 'reveal')}
        tone="muted"
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };

  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox
        aria-label={label}
        invalid={!!error}
        {...(secret && secrecy)}
        {...props}
      />
    </Field>
  );
}
