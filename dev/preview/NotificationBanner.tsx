import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';

import { previewDevice } from './previewDevice';

function dismissNotification(): void {
  previewDevice.setState({ notification: null });
}

/** Shows the notification that the phone would post. */
export function NotificationBanner({ top }: { top: number }): ReactNode {
  const { notification, tapHandler } = useStore(previewDevice);
  if (!notification) return null;
  return (
    <View style={[styles.banner, { top }]}>
      <Touchable
        label={notification.title}
        onPress={() => {
          dismissNotification();
          tapHandler?.(notification.target);
        }}
        style={styles.content}
      >
        <Text variant="label">{notification.title}</Text>
        <Text variant="metadata" color={colors.text}>
          {notification.body}
        </Text>
      </Touchable>
      <IconButton icon={faXmark} size={14} label="Dismiss" onPress={dismissNotification} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    borderRadius: radii.sheet,
    backgroundColor: colors.track,
    boxShadow: '0 8px 24px #000A',
  },
  content: { flex: 1, gap: 2, padding: 14 },
});
