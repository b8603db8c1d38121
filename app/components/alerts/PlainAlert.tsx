import type { Alert } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeAlert } from '../../alerts/describeAlert';
import { useRole } from '../../store/session';
import { EmptyState } from '../controls';
import type { ButtonProps } from '../controls/Button';
import { kindIcon } from './kindIcon';
import usePestName from './usePestName';

/** An alert with no public job to show: its words, and the way to what it is about. */
export default function PlainAlert({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { navigate } = useNavigation();
  const role = useRole();
  const { title, body } = describeAlert(alert, usePestName());

  function nextStep(): ButtonProps | false {
    switch (alert.kind) {
      case 'infestation':
        return {
          label: t('detail.search'),
          onPress: () => navigate('Search', { propertyId: alert.propertyId }),
        };
      case 'request': {
        const { requestId, request } = alert;
        return {
          label: t(requestId ? 'open.request' : 'open.requests'),
          onPress: () =>
            requestId
              ? navigate('RequestDetail', { requestId })
              : navigate('Requests', { side: request.side }),
        };
      }
      case 'membership':
        return (
          role === 'owner' && {
            label: t('open.team'),
            onPress: () => navigate('Team'),
          }
        );
      case 'moderation':
        return (
          (role === 'owner' || role === 'inspector') && {
            label: t('open.report'),
            onPress: () => navigate('JobDetail', { jobId: alert.jobId }),
          }
        );
      default:
        alert.kind satisfies 'news';
        return false;
    }
  }

  return (
    <EmptyState
      icon={alert.withdrawn ? 'ban' : kindIcon(alert.kind)}
      title={title}
      message={body}
      action={nextStep() || undefined}
    />
  );
}
