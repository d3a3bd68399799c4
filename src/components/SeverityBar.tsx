import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, getSeverityColor } from '@/constants/theme';
import { SEVERITY_LEVELS } from '@/constants/vocabulary';

const SEGMENT_GAP = 2;

interface SeverityBarProps {
  severity: number;
  width: number;
}

export function SeverityBar({ severity, width }: SeverityBarProps): ReactNode {
  const { t } = useTranslation('event');
  const targetWidth = ((width + SEGMENT_GAP) * severity) / SEVERITY_LEVELS.length - SEGMENT_GAP;
  const filledWidth = useSharedValue(0);
  useEffect(() => {
    filledWidth.set(withTiming(targetWidth));
  }, [filledWidth, targetWidth]);
  const fillStyle = useAnimatedStyle(() => ({ width: filledWidth.get() }));

  return (
    <View role="img" aria-label={t('severity', { severity })}>
      <Segments width={width} color={colors.track} />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Segments width={width} color={getSeverityColor(severity)} />
      </Animated.View>
    </View>
  );
}

function Segments({ width, color }: { width: number; color: string }): ReactNode {
  return (
    <View style={[styles.segments, { width }]}>
      {SEVERITY_LEVELS.map((level) => (
        <View key={level} style={[styles.segment, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', overflow: 'hidden' },
  segments: { flexDirection: 'row', gap: SEGMENT_GAP },
  segment: { flex: 1, height: 5, borderRadius: 2 },
});
