import {
  formatCoordinates,
  parseCoordinates,
  type Place,
} from '@pestwatch/contract';
import { usePlaces } from '../../api/places';
import { useProperties } from '../../api/properties';
import { useAfterPause } from '../../hooks/useAfterPause';
import { useNearby } from './useNearby';

const MIN_LETTERS = 2;

export interface Suggestions {
  places: Place[];
  /** The one place is the pair of coordinates that was typed. It needs no connection. */
  areCoordinates: boolean;
  /** The places are still those of earlier text. */
  busy: boolean;
  /** Unlike `busy`, false during the pause after a keystroke. */
  fetching: boolean;
  noMatch: boolean;
  error: Error | null;
  retry: () => void;
}

export function useSuggestions(typed: string): Suggestions {
  const point = parseCoordinates(typed);
  const text = point || typed.trim().length < MIN_LETTERS ? '' : typed.trim();
  const asked = useAfterPause(text);
  const nearby = useNearby();
  // Given no point, the server prefers matches near any of the user's properties.
  const hasProperties = !!useProperties().data?.length;
  const { data, error, isFetching, refetch } = usePlaces(
    asked,
    hasProperties ? undefined : nearby,
  );
  const busy = asked !== text || isFetching;
  const coordinates: Place | null = point && {
    ...point,
    label: formatCoordinates(point),
    address: '',
    suburb: '',
    precision: 'address',
  };

  return {
    places: coordinates ? [coordinates] : (data ?? []),
    areCoordinates: coordinates !== null,
    busy,
    fetching: isFetching,
    // A house number alone is the start of an address, not a failure.
    noMatch: !busy && data?.length === 0 && /[^\d\s/-]/.test(text),
    error,
    retry: () => void refetch(),
  };
}
