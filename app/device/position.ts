import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { requestLocationPermission } from './locationPermission';
import type { PositionResult } from './types';

export { hasLocationPermission } from './locationPermission';

const FRESH_FIX = {
  enableHighAccuracy: true,
  // A cached fix may be the last job's.
  maximumAge: 0,
  timeout: 15_000,
  // The fused provider is reported to crash with Play Services 21.
  forceLocationManager: true,
};

export async function currentPosition(): Promise<PositionResult> {
  if (!(await requestLocationPermission())) return { outcome: 'denied' };
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          outcome: 'found',
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      ({ code }) =>
        resolve({
          outcome:
            code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      FRESH_FIX,
    );
  });
}
