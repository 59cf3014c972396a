import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { NOW } from './builders';
import { mockSystemEvents } from './system-events';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Jest has no GL context, so the coach stays on its thumbnail; Playwright covers the scene.
jest.mock('expo-gl', () => ({ GLView: jest.requireActual('react-native').View }));
jest.mock('expo-video', () => jest.requireActual('./expo-video.fake').fakeExpoVideo);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  mockSystemEvents();
});
