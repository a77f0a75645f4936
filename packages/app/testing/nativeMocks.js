import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock')
}));
jest.mock('@expo/react-native-action-sheet', () =>
  require('./actionSheetMock')
);
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [true, null]
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ decimalSeparator: '.' }])
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() }))
}));
jest.mock('expo-battery', () => ({
  isBatteryOptimizationEnabledAsync: jest.fn(async () => false)
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    REQUEST_IGNORE_BATTERY_OPTIMIZATIONS:
      'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'
  },
  startActivityAsync: jest.fn(async () => ({}))
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  BackgroundTaskStatus: { Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {})
}));
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true)
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({
    status: 'undetermined',
    granted: false,
    canAskAgain: true
  })),
  requestPermissionsAsync: jest.fn(async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true
  })),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn()
  })),
  scheduleNotificationAsync: jest.fn(async () => 'notification-id')
}));

// The dropdown opens only after its button has been measured.
MockNativeMethods.measure.mockImplementation(callback =>
  callback(0, 0, 320, 44, 0, 0)
);
