import { createStore } from 'zustand/vanilla';

import type {
  AlertNotification,
  NotificationTarget,
  Notifier,
  PermissionStatus,
} from '@/services/alerts/notifier';

interface PreviewDeviceState {
  isOffline: boolean;
  permissionStatus: PermissionStatus;
  notification: AlertNotification | null;
  tapHandler: ((target: NotificationTarget) => void) | null;
}

/** The simulated phone's state, which the frame's controls change. */
export const previewDevice = createStore<PreviewDeviceState>(() => ({
  isOffline: false,
  permissionStatus: 'granted',
  notification: null,
  tapHandler: null,
}));

export const previewNotifier: Notifier = {
  requestPermission: async () => previewDevice.getState().permissionStatus,
  getPermissionStatus: async () => previewDevice.getState().permissionStatus,
  showNotification: async (notification) => previewDevice.setState({ notification }),
  onTap(tapHandler) {
    previewDevice.setState({ tapHandler });
    return () => previewDevice.setState({ tapHandler: null });
  },
};
