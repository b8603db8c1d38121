import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api/errors';
import { DEFAULT_RADIUS_KM, usePublicJob } from '../../api/search';
import {
  Button,
  EmptyState,
  LinkRow,
  Notice,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../components/controls';
import PublicJobRow from '../../components/job/PublicJobRow';
import SmallMap from '../../components/job/SmallMap';
import type { ScreenProps } from '../../types/navigation';

export default function PublicJobScreen({
  navigation,
  route,
}: ScreenProps<'PublicJob'>): ReactElement {
  const { t } = useTranslation('search');
  const { jobId, propertyId } = route.params;
  const query = usePublicJob(jobId);
  const company = query.data?.company;

  if (hasCode(query.error, 'not_found')) {
    return (
      <Screen>
        <EmptyState
          icon="eye-slash"
          title={t('report.withdrawn')}
          message={t('report.withdrawnHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        company &&
        !company.closed && (
          <Button
            label={t('requestInspection')}
            onPress={() =>
              navigation.navigate('RequestForm', {
                businessId: company.id,
                propertyId,
              })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {job => {
          const cell = { lat: job.gridLat, lng: job.gridLng };
          return (
            <>
              <PublicJobRow job={job} />
              {job.company.closed && (
                <Notice tone="warning" message={t('company.closedHint')} />
              )}
              <Section title={t('report.area')}>
                <SmallMap
                  {...cell}
                  cell
                  type={job.type}
                  label={t('report.map')}
                />
                <Text variant="caption" tone="muted" center>
                  {t('map.hint')}
                </Text>
              </Section>
              <LinkRow
                icon="building"
                label={job.company.name}
                detail={t('report.company')}
                onPress={() =>
                  navigation.navigate('Company', {
                    businessId: job.company.id,
                    propertyId,
                    ...cell,
                    radiusKm: DEFAULT_RADIUS_KM,
                  })
                }
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
