require('react-native-gesture-handler/jestSetup');

// Noon on a Wednesday in the test bank's time zone, so that no result depends on when the suite runs.
const TEST_START_TIME = new Date('2027-03-10T09:00:00Z');
const resetClock = () => void jest.useFakeTimers({ now: TEST_START_TIME });
resetClock();
beforeEach(resetClock);

// The preset's mock lacks the installed version, which the drawer reads to avoid a deprecated API.
const { Platform, ReactNativeVersion } = require('react-native');
Platform.constants.reactNativeVersion = ReactNativeVersion;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList's own jestSetup.js replaces the list with an export that version 2.0.2 lacks.
// This is its other half: without measurements, the list renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});
