// The library's JavaScript is replaced by a stub with the behavior of its native modules.
let lastResponse;
let responseListener;
let expo;
let notifications;

beforeEach(() => {
  lastResponse = null;
  expo = {
    AndroidImportance: {NONE: 2, DEFAULT: 5},
    IosAuthorizationStatus: {PROVISIONAL: 3},
    SchedulableTriggerInputTypes: {DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date'},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      responseListener = listener;
      return {remove: () => (responseListener = undefined)};
    },
  };
  responseListener = undefined;
  jest.resetModules();
  jest.doMock('expo-notifications', () => expo);
  jest.doMock('react-native', () => ({Platform: {OS: 'android'}}));
  notifications = require('./expoNotifications').createExpoNotifications();
});

function tapNotification(date) {
  lastResponse = {notification: {date, request: {identifier: 'repeating'}}};
  responseListener?.(lastResponse);
}

test.each([
  [
    'an Android 13 phone that was never asked',
    {status: 'denied', canAskAgain: true},
    'requestable',
  ],
  ['a refusal', {status: 'denied', canAskAgain: false}, 'blocked'],
  [
    'Android’s notification switch turned off',
    {status: 'denied', granted: true, canAskAgain: true},
    'blocked',
  ],
  ['a provisional iOS grant', {status: 'undetermined', ios: {status: 3}}, 'granted'],
  ['a grant', {status: 'granted'}, 'granted'],
])('reads the permission of %s', async (_name, response, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expected);
});

test('reads a disabled Android channel as blocked', async () => {
  expo.getPermissionsAsync.mockResolvedValue({status: 'granted'});
  expo.getNotificationChannelAsync.mockResolvedValue({importance: expo.AndroidImportance.NONE});
  expect(await notifications.getPermission()).toBe('blocked');
});

test('creates the Android channel before it asks for permission', async () => {
  await notifications.requestPermission();
  expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    expo.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [
    {type: 'daily', hour: 8, minute: 15},
    {type: 'daily', hour: 8, minute: 15},
  ],
  [
    {type: 'weekly', weekday: 0, hour: 8, minute: 15},
    {type: 'weekly', weekday: 1, hour: 8, minute: 15},
  ],
  [
    {type: 'date', time: 1_800_000_000_000},
    {type: 'date', date: 1_800_000_000_000},
  ],
])('schedules %j on the reminders channel', async (trigger, expected) => {
  await notifications.schedule({title: 'Title', body: 'Body', trigger});
  expect(expo.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    ...expected,
    channelId: 'reminders',
  });
});

test('reports a launch tap, then a second tap on the same repeating notification', () => {
  const listener = jest.fn();
  tapNotification(1);
  notifications.subscribeToTaps(listener);
  tapNotification(2);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports a launch tap once when its event also arrives', () => {
  const listener = jest.fn();
  tapNotification(1);
  notifications.subscribeToTaps(listener);
  tapNotification(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not replay a handled tap to the next subscriber', () => {
  const unsubscribe = notifications.subscribeToTaps(() => undefined);
  tapNotification(1);
  unsubscribe();
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();
});
