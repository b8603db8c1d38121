import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshMe } from '../../../api/account';
import ConfirmEmailOffer from '../../../components/account/ConfirmEmailOffer';
import ProfileCard from '../../../components/account/ProfileCard';
import SignOutButton from '../../../components/account/SignOutButton';
import {
  Field,
  FilterPills,
  LinkRow,
  Screen,
  Section,
} from '../../../components/controls';
import LockedDrafts from '../../../components/report/LockedDrafts';
import { useMe, useRole } from '../../../store/session';
import {
  chooseTheme,
  THEME_CHOICES,
  useSettings,
} from '../../../store/settings';
import type { StackParams } from '../../../types/navigation';

type PlainRoute = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? Name
    : never;
}[keyof StackParams];

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'navigation', 'billing']);
  const navigation = useNavigation();
  const { business } = useMe();
  const role = useRole();
  const theme = useSettings(settings => settings.theme);
  const to = (name: PlainRoute) => ({
    label: t(`navigation:titles.${name}`),
    onPress: () => navigation.dispatch(CommonActions.navigate(name)),
  });

  return (
    <Screen onRefresh={refreshMe}>
      <ProfileCard onEdit={() => navigation.navigate('Profile')} />
      <ConfirmEmailOffer />
      <LockedDrafts />

      {business && (
        <Section title={t('sections.business')}>
          {role === 'owner' && (
            <>
              <LinkRow icon="building" {...to('BusinessProfile')} />
              <LinkRow icon="users" {...to('Team')} />
            </>
          )}
          <LinkRow
            icon="star"
            {...to('Subscription')}
            value={t(`billing:plan.${business.plan}`)}
          />
        </Section>
      )}

      <Section title={t('sections.neighbourhood')}>
        <LinkRow icon="house" {...to('Properties')} />
        <LinkRow
          icon="calendar-check"
          label={t('myRequests')}
          onPress={() => navigation.navigate('Requests', { side: 'resident' })}
        />
        {business && (
          <>
            <LinkRow icon="magnifying-glass" {...to('Search')} />
            <LinkRow icon="newspaper" {...to('News')} />
          </>
        )}
      </Section>

      <Section title={t('sections.settings')}>
        <LinkRow icon="user" {...to('Profile')} />
        <LinkRow icon="envelope" {...to('Email')} />
        <LinkRow icon="lock" {...to('ChangePassword')} />
        <LinkRow icon="bell" {...to('NotificationSettings')} />
        <View style={styles.theme}>
          <Field label={t('theme.label')}>
            <FilterPills
              wrap
              label={t('theme.label')}
              value={theme}
              onChange={chooseTheme}
              options={THEME_CHOICES.map(value => ({
                value,
                label: t(`theme.${value}`),
              }))}
            />
          </Field>
        </View>
      </Section>

      {role === 'resident' && (
        <Section title={t('sections.work')}>
          <LinkRow
            icon="ticket"
            {...to('RedeemInvite')}
            detail={t('joinHint')}
          />
          <LinkRow icon="building" {...to('Onboarding')} />
        </Section>
      )}

      <Section title={t('sections.leaving')}>
        {role === 'owner' && (
          <>
            <LinkRow icon="right-left" {...to('TransferBusiness')} />
            <LinkRow
              icon="store-slash"
              tone="danger"
              {...to('CloseBusiness')}
            />
          </>
        )}
        {role === 'inspector' && (
          <LinkRow icon="door-open" {...to('LeaveBusiness')} />
        )}
        <LinkRow icon="user-xmark" tone="danger" {...to('DeleteAccount')} />
      </Section>

      <SignOutButton variant="danger" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  theme: { paddingHorizontal: 6, paddingTop: 4 },
});
