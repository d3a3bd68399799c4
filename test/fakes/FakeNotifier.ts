import type {
  AlertNotification,
  NotificationTarget,
  Notifier,
  PermissionStatus,
} from '@/services/alerts/notifier';

/** Records calls, and lets a test set the permission and tap a notification. */
export class FakeNotifier implements Notifier {
  permissionStatus: PermissionStatus = 'granted';
  permissionRequestCount = 0;
  notifications: AlertNotification[] = [];
  /** The tap that launched the app. */
  launchTarget: NotificationTarget | null = null;
  private tapHandler: ((target: NotificationTarget) => void) | null = null;

  async requestPermission() {
    this.permissionRequestCount += 1;
    return this.permissionStatus;
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async showNotification(notification: AlertNotification) {
    this.notifications.push(notification);
  }

  onTap(handler: (target: NotificationTarget) => void) {
    this.tapHandler = handler;
    if (this.launchTarget) handler(this.launchTarget);
    return () => {
      this.tapHandler = null;
    };
  }

  tapNotification(target: NotificationTarget) {
    this.tapHandler?.(target);
  }
}
