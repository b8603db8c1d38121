import { zodResolver } from '@hookform/resolvers/zod';
import { resetRequestInput, type ResetRequestReply } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestReset } from '../../api/auth';
import { Button, ErrorNotice, FormTextField, useSubmit } from '../controls';
import AuthFrame from './AuthFrame';
import { FIELD_KINDS } from './fieldKinds';

/** How the code was sent just now, or that it was asked for earlier. */
export type CodeSource = ResetRequestReply['delivery'] | 'earlier';

interface Props {
  email: string;
  onNext: (step: { email: string; source: CodeSource }) => void;
}

export default function ResetRequestForm({
  email,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(resetRequestInput),
    defaultValues: { email },
  });
  const { submit, busy, failure } = useSubmit(form, async input =>
    onNext({ ...input, source: (await requestReset(input)).delivery }),
  );
  return (
    <AuthFrame heading={t('reset.heading')} subtitle={t('reset.subtitle')}>
      <FormTextField
        {...FIELD_KINDS.email}
        control={form.control}
        name="email"
        label={t('email')}
        shape="pill"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice {...failure} />
      <Button label={t('reset.send')} busy={busy} onPress={submit} />
      <Button
        variant="link"
        label={t('reset.haveCode')}
        onPress={form.handleSubmit(input =>
          onNext({ ...input, source: 'earlier' }),
        )}
      />
    </AuthFrame>
  );
}
