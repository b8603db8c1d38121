// Jest loads this before each test file, in place of the native libraries that device/ imports.

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./memoryFs').memoryFs,
);

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    openNotificationSettings: jest.fn(async () => undefined),
    createChannel: jest.fn(async () => 'alerts'),
    displayNotification: jest.fn(async () => 'id'),
    cancelAllNotifications: jest.fn(async () => undefined),
    getInitialNotification: jest.fn(async () => null),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 },
  default: {
    requestAuthorization: jest.fn(async () => 'denied'),
    getCurrentPosition: jest.fn(),
  },
}));

// Node has crypto.getRandomValues already.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
