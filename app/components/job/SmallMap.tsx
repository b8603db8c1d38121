import type { Point } from '@pestwatch/contract';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import MapCanvas from '../map/MapCanvas';

interface Props extends Point {
  label: string;
  type?: string | null;
  /** The point is a public grid point, and is drawn over its cell. */
  cell?: boolean;
}

const SPAN_KM = 1.2;

export default function SmallMap({
  label,
  lat,
  lng,
  type,
  cell,
}: Props): ReactElement {
  const pins = useMemo(
    () => [{ id: 'place', lat, lng, type, cell }],
    [lat, lng, type, cell],
  );
  return (
    <MapCanvas
      still
      label={label}
      centre={{ lat, lng }}
      spanKm={SPAN_KM}
      pins={pins}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radius.row, overflow: 'hidden' },
});
