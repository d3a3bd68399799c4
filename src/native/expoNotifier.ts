import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';
import {
  notificationTargetSchema,
  type Notifier,
  type PermissionStatus,
} from '@/services/alerts/notifier';

const CHANNEL_ID = 'alerts';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts:title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android's permission status ignores a channel that the user has turned off. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { granted, ios } = await Notifications.getPermissionsAsync();
  const isAllowed = granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isAllowed && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

export function createExpoNotifier(): Notifier {
  let lastTappedId: string | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus,
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermissionStatus();
    },
    async showNotification({ title, body, target }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: target, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    onTap(handler) {
      // A cold-start tap can arrive both as the last response and through the listener.
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        if (!request || request.identifier === lastTappedId) return;
        lastTappedId = request.identifier;
        Notifications.clearLastNotificationResponse();
        handler(notificationTargetSchema.catch({ type: 'feed' }).parse(request.content.data));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
