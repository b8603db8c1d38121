import { NEARBY, nearbyRadiusKm, type Property } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadAlerts } from '../../api/alerts';
import { useNearbyActivity } from '../../api/properties';
import { FilterPills, Notice, QueryView, Section, Text } from '../controls';
import PublicJobRow from '../job/PublicJobRow';

interface Props {
  properties: [Property, ...Property[]];
}

/** The latest public jobs around one property: at first, the one that the top alert is about. */
export default function NearbyActivity({ properties }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const alerted = useUnreadAlerts().data?.items.find(
    alert => alert.kind === 'infestation',
  );
  const [chosenId = alerted?.propertyId, choose] = useState<string>();
  const property =
    properties.find(({ id }) => id === chosenId) ?? properties[0];
  const { id: propertyId, label } = property;
  const query = useNearbyActivity(property);

  return (
    <Section
      title={t('home.nearby')}
      action={{
        label: t('home.search'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'SearchTab',
            params: { propertyId },
          }),
      }}
    >
      {properties.length > 1 && (
        <FilterPills
          label={t('home.nearbyOf')}
          options={properties.map(each => ({
            value: each.id,
            label: each.label,
          }))}
          value={propertyId}
          onChange={choose}
        />
      )}
      <Text variant="caption" tone="muted">
        {t('home.nearbyScope', {
          radius: nearbyRadiusKm(property),
          property: label,
          days: NEARBY.days,
        })}
      </Text>
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          // The alert above may be about an older, withdrawn or moved job.
          <Notice
            title={t(
              alerted ? 'home.noOtherReportsTitle' : 'home.noReportsTitle',
              { property: label },
            )}
            message={t('home.noReports')}
          />
        }
      >
        {({ items }) =>
          items.map(job => (
            <PublicJobRow
              key={job.id}
              job={job}
              from={property}
              onPress={() =>
                navigation.navigate('PublicJob', { jobId: job.id, propertyId })
              }
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
