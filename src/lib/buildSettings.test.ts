import {readBuildSettings} from './buildSettings';

afterEach(() => jest.restoreAllMocks());

test('names every missing build setting', () => {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  });
  expect(readBuildSettings).toThrow(
    'Missing build settings: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_SUPPORT_EMAIL',
  );
});
