jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// No screen uses Reanimated, and its own mock loads all of it.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  createURL: () => 'denge://',
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@/services/firebase/firestore', () => require('../fake-back-end'));
jest.mock('@/services/server', () => require('../fake-back-end'));
jest.mock('@/services/firebase/app', () => ({
  auth: { authStateReady: async () => {}, currentUser: null },
}));
jest.mock('firebase/auth', () => ({
  onAuthStateChanged: () => () => {},
  signInWithCustomToken: jest.fn(),
  signOut: jest.fn(),
}));
