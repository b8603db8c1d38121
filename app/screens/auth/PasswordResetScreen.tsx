import type { ResetRequestReply } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import ResetCodeForm from '../../components/auth/ResetCodeForm';
import ResetRequestForm from '../../components/auth/ResetRequestForm';

export default function PasswordResetScreen(): ReactElement {
  const [{ email, delivery }, setRequest] = useState<
    { email: string } & Partial<ResetRequestReply>
  >({ email: '' });
  return delivery ? (
    <ResetCodeForm
      email={email}
      delivery={delivery}
      onStartOver={() => setRequest({ email })}
    />
  ) : (
    <ResetRequestForm
      email={email}
      onSent={(to, by) => setRequest({ email: to, delivery: by })}
    />
  );
}
