import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

interface NotificationPermission {
  isDenied: boolean;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<void>;
}

/** Like every query, the status is read again when the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermissionStatus(),
  });
  return {
    isDenied: status === 'denied',
    async requestPermission() {
      await notifier.requestPermission();
      await refetch();
    },
  };
}
