import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../store/session';
import { LinkRow, Section } from '../controls';

/** Stands where the recent jobs will be. */
export default function FirstSteps(): ReactElement {
  const { t } = useTranslation('jobs');
  const { navigate } = useNavigation();
  const isOwner = useRole() === 'owner';
  return (
    <Section title={t('home.getStarted')}>
      <LinkRow
        icon="clipboard-list"
        label={t('home.firstReport')}
        detail={t('home.firstReportHint')}
        onPress={() => navigate('ReportForm')}
      />
      {isOwner && (
        <LinkRow
          icon="user-plus"
          label={t('home.addInspectors')}
          detail={t('home.addInspectorsHint')}
          onPress={() => navigate('Team')}
        />
      )}
    </Section>
  );
}
