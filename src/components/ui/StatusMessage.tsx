import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';

export interface StatusMessageProps {
  icon: IconDefinition;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or failed state. */
export function StatusMessage({
  icon,
  title,
  description,
  action,
  children,
}: PropsWithChildren<StatusMessageProps>): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon icon={icon} size={26} color={colors.textSecondary} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="section" role="heading" style={styles.text}>
          {title}
        </Text>
        {description !== undefined && (
          <Text color={colors.textSecondary} style={styles.text}>
            {description}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.page,
  },
  outerRing: {
    padding: 14,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
    borderRadius: radii.pill,
  },
  innerRing: { padding: 21, borderRadius: radii.pill, backgroundColor: colors.group },
  texts: { maxWidth: 280, gap: 6 },
  text: { textAlign: 'center' },
});
