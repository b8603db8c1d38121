import type { PublicJob } from '@pestwatch/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { itemsOf, type PagedQuery } from '../../api/paging';
import type { SearchArea } from '../../api/search';
import { radius, space } from '../../theme';
import { Notice, QueryView, Text } from '../controls';
import MapCanvas from '../map/MapCanvas';
import SearchResult from './SearchResult';

interface Props {
  query: PagedQuery<PublicJob>;
  area: SearchArea;
  propertyId?: string;
}

export default function SearchMap({
  query,
  area,
  propertyId,
}: Props): ReactElement {
  const { t } = useTranslation('search');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const jobs = useMemo(() => itemsOf(query.data), [query.data]);
  const pins = useMemo(
    () =>
      jobs.map(({ id, type, gridLat, gridLng }) => ({
        id,
        type,
        lat: gridLat,
        lng: gridLng,
        cell: true,
      })),
    [jobs],
  );
  const chosen = jobs.filter(job => chosenIds.includes(job.id));

  return (
    <View style={styles.page}>
      <QueryView
        query={query}
        isEmpty={() => jobs.length === 0}
        empty={<Notice title={t('none')} message={t('noneHint')} />}
      >
        {() =>
          query.hasNextPage && (
            <Notice
              message={t('map.partial', { count: jobs.length })}
              action={{
                label: t('map.more'),
                onPress: () => void query.fetchNextPage(),
              }}
            />
          )
        }
      </QueryView>
      <MapCanvas
        label={t('map.label')}
        centre={area}
        spanKm={area.radiusKm * 2}
        circleKm={area.radiusKm}
        pins={pins}
        onPinsPress={setChosenIds}
        style={styles.map}
      />
      {chosen.length > 0 ? (
        <ScrollView
          nestedScrollEnabled
          style={styles.chosen}
          contentContainerStyle={styles.rows}
        >
          {chosen.map(job => (
            <SearchResult
              key={job.id}
              job={job}
              area={area}
              propertyId={propertyId}
            />
          ))}
        </ScrollView>
      ) : (
        <Text variant="caption" tone="muted" center>
          {t('map.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.inner },
  // With large text the map keeps this height, and the page scrolls.
  map: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: radius.block,
    overflow: 'hidden',
  },
  chosen: { flexGrow: 0, maxHeight: 180 },
  rows: { gap: space.inner },
});
