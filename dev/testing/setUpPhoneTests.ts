import {configure} from '@testing-library/react-native';

// Native modules that throw or draw nothing under Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: (_runtime: object, worklet: () => void) => worklet(),
}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => require('./mocks/expoImageManipulator'));
jest.mock('expo-audio', () => require('./mocks/expoAudio'));

// FlashList's own jestSetup does the same, but also swaps in an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = (): object => ({x: 0, y: 0, width: 400, height: 900});
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 100}),
  };
});

// The tests wait for real SQLite and real emulators.
configure({asyncUtilTimeout: 30_000});
