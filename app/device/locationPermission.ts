import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { askedBefore } from './askedBefore';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

/** Since Android 12 a person may grant only the rough position. */
export async function requestLocationPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);
    return answers[FINE] === 'granted' || answers[COARSE] === 'granted';
  }
  askedBefore.set('location', true);
  return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
}

export async function hasLocationPermission(): Promise<boolean> {
  if (Platform.OS === 'android') return PermissionsAndroid.check(COARSE);
  // The library cannot check on iOS, but asking again shows no prompt once the user has answered.
  return askedBefore.contains('location') && requestLocationPermission();
}
