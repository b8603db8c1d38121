import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { askedBefore } from './askedBefore';
import { currentPosition, hasLocationPermission } from './position';

const authorize = jest.mocked(Geolocation.requestAuthorization);
const locate = jest.mocked(Geolocation.getCurrentPosition);
const FIX = {
  coords: { latitude: 0, longitude: 153, accuracy: 8 },
} as GeoPosition;

beforeEach(() => {
  askedBefore.clearAll();
  authorize.mockReset().mockResolvedValue('granted');
  locate.mockReset().mockImplementation(found => found(FIX));
  Platform.OS = 'ios';
});

test("F12: with no fresh fix, the last job's position is not reused", async () => {
  expect(await currentPosition()).toEqual({
    outcome: 'found',
    lat: 0,
    lng: 153,
    accuracyM: 8,
  });
  locate.mockImplementation((_found, failed) =>
    failed?.({ code: 3, message: 'timed out' }),
  );

  expect(await currentPosition()).toEqual({ outcome: 'unavailable' });
  expect(locate.mock.lastCall?.[2]).toMatchObject({
    maximumAge: 0,
    forceLocationManager: true,
  });
});

test('a refusal is reported without reading the position', async () => {
  authorize.mockResolvedValue('denied');

  expect(await currentPosition()).toEqual({ outcome: 'denied' });
  expect(locate).not.toHaveBeenCalled();
});

test('checking the permission on iOS does not raise the first prompt', async () => {
  expect(await hasLocationPermission()).toBe(false);
  expect(authorize).not.toHaveBeenCalled();

  await currentPosition();
  expect(await hasLocationPermission()).toBe(true);
});

test("Android's rough position is enough to be located", async () => {
  Platform.OS = 'android';
  (
    jest.spyOn(PermissionsAndroid, 'requestMultiple') as jest.SpyInstance
  ).mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await currentPosition()).toMatchObject({ outcome: 'found' });
});
