import { requestMoves, type InspectionRequest } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatInstantDay, formatVisit } from '../../locales/dates';
import { useStartReport } from '../../hooks/useStartReport';
import { useMe } from '../../store/session';
import { Avatar, Button, LinkRow, Notice, Section, StatRow } from '../controls';
import DetailHeader from '../header/DetailHeader';
import { pointLabel } from '../job/pointLabel';
import SmallMap from '../job/SmallMap';
import TextBlock from '../job/TextBlock';
import ContactRow from './ContactRow';
import RequestActions from './RequestActions';
import RequestStatusPill from './RequestStatusPill';

interface Props {
  request: InspectionRequest;
}

export default function RequestDetails({ request }: Props): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { user, business, membership } = useMe();
  const { businessId, property, resident, status, scheduledAt } = request;
  // An owner can ask their own business, and is then on both sides.
  const asked = request.residentId === user.id;
  const received = business?.id === businessId;
  const answers = received && membership?.role === 'owner';
  const answerMoves = requestMoves('business', status);
  const moves = [
    ...(answers ? answerMoves : []),
    ...(asked ? requestMoves('resident', status) : []),
  ];
  const otherParty = asked ? request.businessName : resident.name;
  const startReport = useStartReport();
  const { address, lat, lng } = property;
  const client = [resident.name, resident.phone].filter(Boolean).join(', ');

  return (
    <>
      <DetailHeader
        title={otherParty}
        subtitle={t('detail.sent', {
          day: formatInstantDay(request.createdAt),
        })}
        avatar={<Avatar name={otherParty} />}
        status={<RequestStatusPill status={status} />}
      />
      {asked && status === 'pending' && (
        <Notice icon="hourglass-half" message={t('detail.waiting')} />
      )}
      {!asked && !answers && answerMoves.length > 0 && (
        <Notice message={t('detail.ownerAnswers')} />
      )}
      <Section title={t('property')}>
        <StatRow
          icon="location-dot"
          caption={property.label}
          value={address || property.suburb}
          detail={pointLabel(property)}
        />
        <SmallMap lat={lat} lng={lng} label={t('detail.map')} />
      </Section>
      {received && (status === 'accepted' || status === 'completed') && (
        <Button
          icon="plus"
          label={t('detail.startReport')}
          onPress={() => startReport({ client, address, lat, lng })}
        />
      )}
      <Section title={t('detail.when')}>
        {!!scheduledAt && (
          <StatRow
            icon="calendar-check"
            tone={status === 'cancelled' ? 'muted' : 'accent'}
            caption={t('scheduled')}
            value={formatVisit(scheduledAt, request.timeZone)}
          />
        )}
        <StatRow
          icon="calendar-days"
          tone="info"
          caption={t('preferredDates')}
          value={request.preferredDates.map(formatDay).join('\n')}
        />
      </Section>
      <TextBlock title={t('note')} text={request.note} />
      <TextBlock title={t('message')} text={request.message} />
      <RequestActions
        request={request}
        side={asked ? 'resident' : 'business'}
        moves={moves}
      />
      <Section title={t('detail.contact')}>
        {asked ? (
          <LinkRow
            icon="building"
            label={request.businessName}
            detail={t('detail.companyProfile')}
            onPress={() =>
              navigation.navigate('Company', {
                businessId,
                propertyId: request.propertyId ?? undefined,
              })
            }
          />
        ) : (
          <>
            {!!resident.phone && (
              <ContactRow kind="phone" value={resident.phone} />
            )}
            <ContactRow kind="email" value={resident.email} />
          </>
        )}
      </Section>
    </>
  );
}
