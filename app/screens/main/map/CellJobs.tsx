import type { Point } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_RADIUS_KM, usePublicJobs } from '../../../api/search';
import { EmptyState, PagedList } from '../../../components/controls';
import PublicJobRow from '../../../components/job/PublicJobRow';
import MapSheet from './MapSheet';

/** Takes in the grid point and none of its neighbours. */
const ONE_CELL_KM = 0.01;

interface Props {
  cell: Point;
  type: string | null;
  onClose: () => void;
}

/** The public jobs of one grid cell, each leading to its company. */
export default function CellJobs({
  cell: { lat, lng },
  type,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const jobs = usePublicJobs({
    lat,
    lng,
    radiusKm: ONE_CELL_KM,
    type: type ?? undefined,
  });
  return (
    <MapSheet title={t('tab.inCell')} onClose={onClose}>
      <PagedList
        query={jobs}
        empty={<EmptyState icon="map" title={t('tab.cellEmpty')} />}
        renderItem={job => (
          <PublicJobRow
            job={job}
            onPress={() =>
              navigation.navigate('Company', {
                businessId: job.company.id,
                lat,
                lng,
                radiusKm: DEFAULT_RADIUS_KM,
              })
            }
          />
        )}
      />
    </MapSheet>
  );
}
