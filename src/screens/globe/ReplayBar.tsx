import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { isPlaying } from '@/models/playback';
import { findEntryIndex, getReplayClockMs, REPLAY_SPEED } from '@/models/replayTimeline';
import { formatUtcClockTime } from '@/models/timeFormat';

import { Scrubber } from './Scrubber';
import { type PlaybackController, usePlaybackPositionMs } from './usePlayback';

export function ReplayBar({ replay }: { replay: PlaybackController }): ReactNode {
  const { t } = useTranslation(['globe', 'event']);
  const { playback, timeline } = replay;
  const positionMs = usePlaybackPositionMs(playback);
  const clockMs = getReplayClockMs(timeline, positionMs);
  const clockText = clockMs === null ? t('event:timeNotReported') : formatUtcClockTime(clockMs);

  return (
    <Glass style={styles.bar}>
      <Touchable
        label={isPlaying(playback) ? t('pause') : t('play')}
        onPress={replay.toggleReplay}
        style={styles.playButton}
      >
        <Icon icon={isPlaying(playback) ? faPause : faPlay} size={17} color={colors.textOnFill} />
      </Touchable>
      <Scrubber
        timeline={timeline}
        playback={playback}
        entryIndex={findEntryIndex(timeline, positionMs)}
        onSeek={replay.seekReplay}
      >
        <View style={styles.labels}>
          <Text
            variant="metadata"
            weight="semibold"
            color={colors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.clock}
          >
            {playback ? clockText : t('replayDay')}
          </Text>
          {playback && clockMs !== null && (
            <Text variant="caption" maxFontSizeMultiplier={1}>
              {REPLAY_SPEED}×
            </Text>
          )}
        </View>
      </Scrubber>
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 5,
    paddingRight: 12,
  },
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  clock: { flexShrink: 1, letterSpacing: -0.2 },
});
