import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/theme';

/** The surface of a control over the map: Liquid Glass where iOS has it, else a translucent fill. */
export function Glass({ style, ...props }: ViewProps): ReactNode {
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme="dark" {...props} style={[styles.shape, style]} />;
  }
  return <View {...props} style={[styles.shape, styles.fill, style]} />;
}

const styles = StyleSheet.create({
  shape: { borderRadius: 28 },
  fill: { borderWidth: 1, borderColor: colors.glassOutline, backgroundColor: colors.glass },
});
