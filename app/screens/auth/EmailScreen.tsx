import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshMe } from '../../api/account';
import EmailChangeForm from '../../components/account/EmailChangeForm';
import EmailCodeForm from '../../components/account/EmailCodeForm';
import SignOutButton from '../../components/account/SignOutButton';
import { Button, toast } from '../../components/controls';
import { mustConfirmEmail, useMe } from '../../store/session';

/** Confirms or changes the email: as the last step of sign-up, or later from Account. */
export default function EmailScreen(): ReactElement {
  const { t } = useTranslation(['account', 'navigation', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const isSignUpStep = mustConfirmEmail(me);
  const canConfirm = !!(me.emailStep ?? me.codeSentTo);
  const [changing, setChanging] = useState(!canConfirm);
  useFreshMe();

  if (changing) {
    return (
      <EmailChangeForm
        onSent={({ user, codeSentTo }, leave) => {
          if (codeSentTo) return setChanging(false);
          toast(t('email.present', { email: user.email }));
          leave();
        }}
      >
        {canConfirm && (
          <Button
            variant="link"
            label={t('common:cancel')}
            onPress={() => setChanging(false)}
          />
        )}
      </EmailChangeForm>
    );
  }

  return (
    // The sign-up step is not left by going back: the navigator replaces it.
    <EmailCodeForm onConfirmed={() => !isSignUpStep && navigation.goBack()}>
      <Button
        variant="link"
        label={t('email.change')}
        onPress={() => setChanging(true)}
      />
      {isSignUpStep && (
        <>
          <SignOutButton variant="link" />
          <Button
            variant="link"
            label={t('navigation:titles.DeleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
    </EmailCodeForm>
  );
}
