import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../store/session';
import { Notice } from '../controls';

/** For an account that was made before its server asked for confirmation. */
export default function ConfirmEmailOffer(): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { user, emailStep } = useMe();
  if (emailStep !== 'offered') return null;
  return (
    <Notice
      icon="envelope"
      message={t('email.offer', { email: user.email })}
      action={{
        label: t('email.confirm'),
        onPress: () => navigation.navigate('Email'),
      }}
    />
  );
}
