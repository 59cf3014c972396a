import 'react-native-gesture-handler/jestSetup';

import { NOW } from './builders';
import { mockSystemEvents } from './system-events';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet.fake').fakeBottomSheet);
// FlashList 2.0.2's own jestSetup also replaces the component with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
// Jest has no GL context, so the coach stays on its thumbnail; Playwright covers the scene.
jest.mock('expo-gl', () => ({ GLView: jest.requireActual('react-native').View }));
jest.mock('expo-video', () => jest.requireActual('./expo-video.fake').fakeExpoVideo);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  mockSystemEvents();
});
