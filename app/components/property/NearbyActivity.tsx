import type { Property } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api/paging';
import { useProperties } from '../../api/properties';
import { usePublicJobs } from '../../api/search';
import { FilterPills, Notice, QueryView, Section, Text } from '../controls';
import PublicJobRow from '../job/PublicJobRow';

const RECENT_DAYS = 90;
const SHOWN = 5;
/** Search goes by cells, so the smallest alarms would miss jobs that they were alerted to. */
const MIN_RADIUS_KM = 2;

const searchAround = ({ lat, lng, radiusKm }: Property) => ({
  lat,
  lng,
  radiusKm: Math.max(radiusKm, MIN_RADIUS_KM),
  days: RECENT_DAYS,
});

export default function NearbyActivity(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const properties = useProperties().data ?? [];
  const [chosenId, choose] = useState<string>();
  const property =
    properties.find(({ id }) => id === chosenId) ?? properties[0];
  const search = property ? searchAround(property) : null;
  const query = usePublicJobs(search, SHOWN);
  if (!property || !search) return null;

  return (
    <Section
      title={t('home.nearby')}
      action={{
        label: t('home.search'),
        onPress: () => navigation.navigate('Tabs', { screen: 'SearchTab' }),
      }}
    >
      {properties.length > 1 && (
        <FilterPills
          label={t('home.nearbyOf')}
          options={properties.map(({ id, label }) => ({ value: id, label }))}
          value={property.id}
          onChange={choose}
        />
      )}
      <Text variant="caption" tone="muted">
        {t('home.nearbyScope', {
          radius: search.radiusKm,
          property: property.label,
          days: RECENT_DAYS,
        })}
      </Text>
      <QueryView
        query={query}
        isEmpty={pages => itemsOf(pages).length === 0}
        empty={
          <Notice
            title={t('home.noReportsTitle')}
            message={t('home.noReports')}
          />
        }
      >
        {pages =>
          itemsOf(pages).map(job => (
            <PublicJobRow
              key={job.id}
              job={job}
              from={property}
              onPress={() =>
                navigation.navigate('PublicJob', {
                  jobId: job.id,
                  propertyId: property.id,
                })
              }
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
