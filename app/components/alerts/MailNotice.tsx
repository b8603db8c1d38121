import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailStatus, useResumeMail } from '../../api/alertMail';
import { useMe } from '../../store/session';
import { ErrorNotice, Notice } from '../controls';

/** Says so when the person's address has refused alert mail for good. */
export default function MailNotice(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { email } = useMe().user;
  const resume = useResumeMail();
  if (useMailStatus() !== 'refused') return null;

  return (
    <>
      <Notice
        tone="warning"
        icon="envelope"
        title={t('mail.refusedTitle')}
        message={t('mail.refused', { email })}
        action={{
          label: t('mail.resume'),
          busy: resume.isPending,
          onPress: () => resume.mutate(),
        }}
      />
      <ErrorNotice error={resume.error} />
    </>
  );
}
