import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, sizes } from '@/constants/theme';
import { getPlaybackPositionMs, isPlaying, type Playback } from '@/models/playback';
import type { ReplayTimeline } from '@/models/replayTimeline';

interface ScrubberProps {
  timeline: ReplayTimeline;
  playback: Playback | null;
  entryIndex: number;
  onSeek: (positionMs: number) => void;
  /** Shown above the track, inside the touch target. */
  children: ReactNode;
}

export function Scrubber({
  timeline,
  playback,
  entryIndex,
  onSeek,
  children,
}: ScrubberProps): ReactNode {
  const { t } = useTranslation('globe');
  const { entries, durationMs } = timeline;
  const frameRef = useRef({ left: 0, width: 1 });
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    const positionMs = playback ? getPlaybackPositionMs(playback, Date.now()) : 0;
    progress.set(positionMs / durationMs);
    if (!isPlaying(playback)) return;
    const duration = durationMs - positionMs;
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [playback, durationMs, progress]);

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    const { left, width } = frameRef.current;
    onSeek(clamp((nativeEvent.pageX - left) / width, 0, 1) * durationMs);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('scrubber')}
      aria-valuetext={entries[entryIndex]?.event.title}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const entry = entries[entryIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
        if (entry) onSeek(entry.startMs);
      }}
      onLayout={({ nativeEvent }) => {
        frameRef.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // On Android, locationX is relative to whichever view a moving touch is over.
        frameRef.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        seekToTouch(event);
      }}
      onResponderMove={seekToTouch}
      style={styles.target}
    >
      {children}
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
        {entries.map(({ event, stageTimesMs }) => (
          <View
            key={event.id}
            style={[styles.tick, { left: `${(stageTimesMs.impact / durationMs) * 100}%` }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 7,
    pointerEvents: 'box-only',
  },
  track: { height: 4, marginBottom: 2, borderRadius: 2, backgroundColor: colors.glassOutline },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.text },
  tick: {
    position: 'absolute',
    top: -2,
    width: 3,
    height: 8,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});
