import { useState, type ReactElement } from 'react';
import ResetCodeForm from '../../components/auth/ResetCodeForm';
import ResetRequestForm, {
  type CodeSource,
} from '../../components/auth/ResetRequestForm';
import { useSignInDraft } from '../../components/auth/signInDraft';

export default function PasswordResetScreen(): ReactElement {
  const [{ email, source }, setStep] = useState<{
    email: string;
    source?: CodeSource;
  }>({ email: useSignInDraft.getState().email });
  return source ? (
    <ResetCodeForm
      email={email}
      source={source}
      onStartOver={() => setStep({ email })}
    />
  ) : (
    <ResetRequestForm email={email} onNext={setStep} />
  );
}
