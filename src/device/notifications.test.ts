import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { kind: 'closingBell', day: 1_799_449_200_000 };
const expoMock = jest.mocked(ExpoNotifications);

/** As the native emitter does, stores the response and then sends it to any listeners. */
function emitResponse(data) {
  const response = { notification: { request: { content: { data } } } };
  expoMock.getLastNotificationResponse.mockReturnValue(response);
  for (const [listener] of expoMock.addNotificationResponseReceivedListener.mock.calls) {
    listener(response);
  }
}

function subscribeToTaps() {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  expoMock.clearLastNotificationResponse.mockImplementation(() => {
    expoMock.getLastNotificationResponse.mockReturnValue(null);
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  expoMock.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expected);
});

it('schedules with a date trigger on the channel of its kind', async () => {
  const request = { id: 'bell', fireAt: 5_000, title: 'Title', body: 'Body', target: TARGET };

  await createNotifications().schedule(request);

  expect(expoMock.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'bell',
    content: { title: 'Title', body: 'Body', data: TARGET, sound: true },
    trigger: { type: 'date', date: 5_000, channelId: 'closingBell' },
  });
});

it('creates channels on Android only', async () => {
  await createNotifications().setChannel('closingBell', 'Closing bell');

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(expoMock.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

it('shows a notification that fires while the app is open', async () => {
  createNotifications();

  const [handler] = expoMock.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('removes pending and delivered notifications in cancelAll', async () => {
  await createNotifications().cancelAll();

  expect(expoMock.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(expoMock.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = subscribeToTaps();

  emitResponse(TARGET);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('reports the tap that started the app to the first subscriber only', () => {
  emitResponse(TARGET);

  expect(subscribeToTaps().mock.calls).toEqual([[TARGET]]);
  expect(subscribeToTaps()).not.toHaveBeenCalled();
});

it('ignores a tap whose data is not a target', () => {
  emitResponse({ kind: 'unknown' });

  expect(subscribeToTaps()).not.toHaveBeenCalled();
});
