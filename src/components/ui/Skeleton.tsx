import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

/** Pulses the SkeletonBlock layout of content that is loading. */
export function Skeleton({ children, style }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, { width, height }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.badge, backgroundColor: colors.control },
});
