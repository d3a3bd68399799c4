import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './expoNotifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('@test/fakes/fakeExpoNotifications').createFakeExpoNotifications(),
);

const mockNotifications = jest.mocked(Notifications);

function buildResponse(data: object) {
  const request = { identifier: 'notification-1', content: { data } };
  return { notification: { request } } as Notifications.NotificationResponse;
}

function setPermissions(permissions: object) {
  mockNotifications.getPermissionsAsync.mockResolvedValue(
    permissions as Notifications.NotificationPermissionsStatus,
  );
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('onTap', () => {
  test('delivers a cold-start tap once when the listener repeats it', () => {
    const response = buildResponse({ type: 'theaters' });
    mockNotifications.getLastNotificationResponse.mockReturnValue(response);
    const handler = jest.fn();

    createExpoNotifier().onTap(handler);
    mockNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

    expect(handler.mock.calls).toEqual([[{ type: 'theaters' }]]);
  });

  test('opens Feed for unreadable notification data', () => {
    mockNotifications.getLastNotificationResponse.mockReturnValue(buildResponse({ type: 'event' }));
    const handler = jest.fn();

    createExpoNotifier().onTap(handler);

    expect(handler).toHaveBeenCalledWith({ type: 'feed' });
  });
});

describe('getPermissionStatus', () => {
  test('treats provisional authorization as granted', async () => {
    setPermissions({
      granted: false,
      ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
    });

    expect(await createExpoNotifier().getPermissionStatus()).toBe('granted');
  });

  test('treats a blocked channel as denied on Android only', async () => {
    setPermissions({ granted: true });
    mockNotifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    const expected = Platform.OS === 'android' ? 'denied' : 'granted';
    expect(await createExpoNotifier().getPermissionStatus()).toBe(expected);
  });
});
