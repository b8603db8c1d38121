import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useOnline } from '../../api/online';
import { isScrolled } from '../../api/pagedData';
import type { PagedQuery } from '../../api/paging';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/**
 * A list with several pages loaded is not refetched automatically. Once it is
 * scrolled back to within a screen of its top, this reloads its first page.
 */
export function useRestartAtTop(query: PagedQuery<unknown>): ScrollHandler {
  const [nearTop, setNearTop] = useState(true);
  const wasNearTop = useRef(true);
  const focused = useIsFocused();
  // With no connection, pages that were dropped could not be had again.
  const online = useOnline();

  const restart = useEffectEvent((): void => {
    if (isScrolled(query.data) || query.isFetchingNextPage)
      void query.refetch();
  });
  useEffect(() => {
    if (nearTop && focused && online) restart();
  }, [nearTop, focused, online]);

  return ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const isNearTop = contentOffset.y < layoutMeasurement.height;
    // This runs on every frame, so set state only when the value changes.
    if (isNearTop === wasNearTop.current) return;
    wasNearTop.current = isNearTop;
    setNearTop(isNearTop);
  };
}
