import type { PublicJob } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { SearchArea } from '../../api/search';
import PublicJobRow from '../job/PublicJobRow';

interface Props {
  job: PublicJob;
  area: SearchArea;
  /** The property that the search is around. */
  propertyId?: string;
}

function SearchResult({ job, area, propertyId }: Props): ReactElement {
  const navigation = useNavigation();
  const { lat, lng, radiusKm } = area;
  const businessId = job.company.id;
  return (
    <PublicJobRow
      job={job}
      from={area}
      onPress={() =>
        navigation.navigate('Company', {
          businessId,
          propertyId,
          lat,
          lng,
          radiusKm,
        })
      }
    />
  );
}

export default memo(SearchResult);
