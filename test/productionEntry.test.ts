/** Loads index.ts as a background launch does, with only the native modules mocked. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { encodeRecord } from '@/services/local/versionedRecord';

import { startStubFeed, type StubFeed } from '../dev/stubFeed/stubFeed';
import { buildAlertRule, buildEvent } from './builders';

jest.mock('@bacons/apple-targets');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () =>
  jest.requireActual('@test/fakes/fakeExpoNotifications').createFakeExpoNotifications(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: async () => [] },
}));
jest.mock('react-native-webview', () => ({}));

jest.spyOn(console, 'warn').mockImplementation();

let server: StubFeed;

function runRegisteredTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: undefined, error: null, executionInfo: { taskName, eventId: '1' } });
}

beforeAll(async () => {
  server = await startStubFeed({ getNowMs: Date.now });
  Constants.expoConfig!.extra = {
    apiBaseUrl: server.url,
    developmentServerPort: '8080',
    appGroup: 'group.example',
  };
  await AsyncStorage.setItem('alertRules', encodeRecord([buildAlertRule()]));
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ granted: true } as Notifications.NotificationPermissionsStatus);
  jest.requireActual('../index');
});

afterAll(() => server.stopServer());

test('registers the defined task with a minimum interval of 15 minutes', () => {
  const [taskName] = jest.mocked(defineTask).mock.lastCall!;

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the task posts a notification for a stored rule', async () => {
  const time = new Date().toISOString();
  server.data.events = [buildEvent({ occurredAt: time, reportedAt: time })];
  server.failure = null;

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { title: 'Red Sea: missile report' }, trigger: { channelId: 'alerts' } }],
  ]);
});

test('the task reports a failure when the server fails', async () => {
  server.failure = 'serverError';

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});
