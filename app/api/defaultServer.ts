import { Platform } from 'react-native';
import config from '../app.json';

// The Android emulator reaches the computer that it runs on at 10.0.2.2.
const DEVELOPMENT_SERVER = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:4000`;

/** A release build takes `serverUrl` from app.json. Without one, sign-in asks for the address first. */
export const DEFAULT_SERVER_URL: string = __DEV__
  ? DEVELOPMENT_SERVER
  : ((config as { serverUrl?: string }).serverUrl ?? '');

export const REQUIRES_HTTPS: boolean = !__DEV__;
export const CAN_CHANGE_SERVER: boolean = true;
