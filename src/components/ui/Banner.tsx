import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: IconDefinition;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, action }: BannerProps): ReactNode {
  return (
    <View style={styles.banner} aria-live="polite">
      <Icon icon={icon} size={15} color={colors.bannerText} />
      <Text
        variant="metadata"
        weight="medium"
        color={colors.bannerText}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

/** Reports that the user's last action failed. */
export function ErrorBanner({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Banner icon={faTriangleExclamation} message={message} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.rowHorizontal,
    backgroundColor: colors.bannerFill,
  },
  message: { flex: 1, paddingVertical: 8 },
});
