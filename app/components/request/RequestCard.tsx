import type { InspectionRequest, RequestSide } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAgo, formatDay, formatVisit } from '../../locales/dates';
import { Avatar, EntityCard } from '../controls';
import RequestStatusPill from './RequestStatusPill';

interface Props {
  request: InspectionRequest;
  side: RequestSide;
}

function RequestCard({ request, side }: Props): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { property, preferredDates, scheduledAt } = request;
  const [name, place] =
    side === 'business'
      ? [request.resident.name, property.suburb]
      : [request.businessName, property.label];
  return (
    <EntityCard
      title={name}
      subtitle={`${place} · ${formatAgo(request.createdAt)}`}
      leading={<Avatar name={name} />}
      trailing={<RequestStatusPill status={request.status} />}
      tiles={[
        scheduledAt
          ? {
              caption: t('scheduled'),
              value: formatVisit(scheduledAt, request.timeZone),
            }
          : {
              caption: t('preferredDates'),
              value: preferredDates.map(formatDay).join(', '),
            },
      ]}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    />
  );
}

export default memo(RequestCard);
