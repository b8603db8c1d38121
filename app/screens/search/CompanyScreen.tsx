import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_RADIUS_KM, useCompany } from '../../api/search';
import {
  Avatar,
  Button,
  Notice,
  QueryView,
  Screen,
  Section,
  StatRow,
  StatusPill,
} from '../../components/controls';
import DetailHeader from '../../components/header/DetailHeader';
import ContactRow from '../../components/request/ContactRow';
import type { ScreenProps } from '../../types/navigation';

export default function CompanyScreen({
  navigation,
  route,
}: ScreenProps<'Company'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { businessId, propertyId, lat, lng } = route.params;
  const radiusKm = route.params.radiusKm ?? DEFAULT_RADIUS_KM;
  const near =
    lat === undefined || lng === undefined ? undefined : { lat, lng, radiusKm };
  const query = useCompany(businessId, near);

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        query.data?.closed === false && (
          <Button
            label={t('requestInspection')}
            onPress={() =>
              navigation.navigate('RequestForm', { businessId, propertyId })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {company => (
          <>
            <DetailHeader
              title={company.name}
              subtitle={t('company.kind')}
              avatar={<Avatar name={company.name} url={company.logoUrl} />}
              status={
                company.closed && (
                  <StatusPill label={t('company.closed')} tone="muted" />
                )
              }
            />
            {company.closed && (
              <Notice tone="warning" message={t('company.closedHint')} />
            )}
            {company.jobsNearby !== null && (
              <Section title={t('company.activity')}>
                <StatRow
                  icon="location-dot"
                  caption={t('company.nearby', { km: radiusKm })}
                  value={t('company.jobs', { count: company.jobsNearby })}
                  detail={t('company.nearbyHint')}
                />
              </Section>
            )}
            <Section title={t('company.details')}>
              <StatRow
                icon="building"
                caption={t('company.name')}
                value={company.name}
              />
              <StatRow
                icon="id-card"
                caption={t('company.licence')}
                value={company.licenceNo}
                detail={t('company.licenceHint')}
              />
              {!company.closed && (
                <ContactRow kind="phone" value={company.phone} />
              )}
              <StatRow
                icon="route"
                caption={t('company.serviceRadius')}
                value={t('common:km', { value: company.serviceRadiusKm })}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
