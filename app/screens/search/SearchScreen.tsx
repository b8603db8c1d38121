import type { Point } from '@pestwatch/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../api/catalogue';
import { useProperties } from '../../api/properties';
import { DEFAULT_RADIUS_KM, usePublicJobs } from '../../api/search';
import {
  EmptyState,
  FilterPills,
  IconButton,
  PagedList,
  Screen,
  Text,
} from '../../components/controls';
import AddressSearch from '../../components/place/AddressSearch';
import CurrentPositionButton from '../../components/place/CurrentPositionButton';
import SearchFilters, {
  RADII_KM,
  type SearchChoices,
} from '../../components/search/SearchFilters';
import SearchMap from '../../components/search/SearchMap';
import SearchResult from '../../components/search/SearchResult';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

type Props = ScreenProps<'Search'>;
type Centre = Point & { name: string; propertyId?: string };

const FIRST_CHOICES: SearchChoices = { radiusKm: DEFAULT_RADIUS_KM, days: 90 };

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'jobs']);
  const { typeName } = useCatalogue();
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState<Centre | null>(null);
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [filtering, setFiltering] = useState(false);
  const [view, setView] = useState<'list' | 'map'>('list');
  const search = useMemo(
    () => place && { lat: place.lat, lng: place.lng, ...choices },
    [place, choices],
  );
  const query = usePublicJobs(search);

  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  const property = useProperties().data?.find(
    ({ id }) => id === params?.propertyId,
  );
  useEffect(() => {
    if (!property) return;
    const { id, label, lat, lng } = property;
    // Wider than the alarm, since a job inside its circle can have its grid point outside.
    const radiusKm = Math.min(...RADII_KM.filter(km => km > property.radiusKm));
    setTyped(label);
    setPlace({ name: label, lat, lng, propertyId: id });
    setChoices({ ...FIRST_CHOICES, radiusKm });
    navigation.setParams({ propertyId: undefined });
  }, [property, navigation]);

  const controls = (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <AddressSearch
            label={t('where')}
            value={typed}
            onChangeText={setTyped}
            onPick={({ label, lat, lng }) => {
              setTyped(label);
              setPlace({ name: label, lat, lng });
            }}
          />
        </View>
        <IconButton
          filled
          icon={filtering ? 'chevron-up' : 'sliders'}
          label={t(filtering ? 'jobs:filter.hide' : 'jobs:filter.show')}
          onPress={() => setFiltering(!filtering)}
        />
      </View>
      {(!place || !typed) && (
        <CurrentPositionButton
          onPosition={({ lat, lng }) => {
            setTyped(t('currentPosition'));
            setPlace({ name: t('here'), lat, lng });
          }}
        />
      )}
      {filtering && <SearchFilters choices={choices} onChange={setChoices} />}
      {place && (
        <>
          <FilterPills
            label={t('view')}
            value={view}
            options={[
              { value: 'list', label: t('list'), icon: 'list' },
              { value: 'map', label: t('map.title'), icon: 'map' },
            ]}
            onChange={next => {
              setView(next);
              // Close the filters, to leave room for the map.
              setFiltering(false);
            }}
          />
          <Text variant="caption" tone="muted">
            {t('summary', {
              type: choices.type
                ? typeName(choices.type)
                : t('jobs:filter.allTypes'),
              km: choices.radiusKm,
              place: place.name,
              days: choices.days,
            })}
          </Text>
        </>
      )}
    </View>
  );

  if (search && view === 'map') {
    return (
      <Screen contentStyle={styles.mapPage}>
        {controls}
        <SearchMap query={query} area={search} propertyId={place?.propertyId} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={query}
        header={controls}
        renderItem={job =>
          search && (
            <SearchResult
              job={job}
              area={search}
              propertyId={place?.propertyId}
            />
          )
        }
        empty={
          <EmptyState
            icon={search ? 'circle-question' : 'magnifying-glass-location'}
            title={t(search ? 'none' : 'start')}
            message={t(search ? 'noneHint' : 'startHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.inner },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.inner },
  grow: { flex: 1 },
  mapPage: {
    paddingTop: space.inner,
    paddingBottom: space.inner,
    gap: space.inner,
  },
});
