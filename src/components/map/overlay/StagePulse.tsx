import { type ComponentType, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getTintedFill, radii } from '@/constants/theme';
import type { SceneMarker } from '@/models/map/sceneLayout';

import type { AnchorProps } from './mapRenderer';
import { getMarkerColor } from './MarkerSymbol';

const PULSE_SIZE = { width: 120, height: 120 };
const PULSE_DURATION_MS = 1400;

interface StagePulseProps {
  marker: SceneMarker;
  Anchor: ComponentType<AnchorProps>;
}

/** A ring that expands once from marker. With reduced motion, withTiming skips it. */
export function StagePulse({ marker, Anchor }: StagePulseProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: progress.get() }],
  }));

  const color = getMarkerColor(marker);
  const colorStyle = { borderColor: color, backgroundColor: getTintedFill(color) };
  return (
    <Anchor worldPoint={marker.worldPoint} {...PULSE_SIZE}>
      <View style={PULSE_SIZE}>
        <Animated.View style={[styles.ring, colorStyle, animatedStyle]} />
      </View>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, borderRadius: radii.pill, borderWidth: 2 },
});
