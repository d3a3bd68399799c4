import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindBadge } from '@/components/KindBadge';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import type { ReportedEvent } from '@/models/api';
import { findEntryIndex } from '@/models/replayTimeline';

import { type PlaybackController, usePlaybackPositionMs } from './usePlayback';

interface ReplayCaptionProps {
  replay: PlaybackController;
  selectedEvent: ReportedEvent | null;
  onOpenEvent: (event: ReportedEvent) => void;
  onDismiss: () => void;
}

/** Names the event being replayed, or else the selected event. */
export function ReplayCaption({
  replay,
  selectedEvent,
  onOpenEvent,
  onDismiss,
}: ReplayCaptionProps): ReactNode {
  const { t } = useTranslation('globe');
  const { playback, timeline } = replay;
  const entryIndex = findEntryIndex(timeline, usePlaybackPositionMs(playback));
  const event = playback ? timeline.entries[entryIndex]?.event : selectedEvent;
  if (!event) return null;

  const isDayReplay = playback?.eventId === null;
  const progress = t('progress', { number: entryIndex + 1, total: timeline.entries.length });
  return (
    <Glass style={styles.caption}>
      <Touchable
        label={t('openEvent', { title: event.title })}
        onPress={() => onOpenEvent(event)}
        style={styles.event}
      >
        <KindBadge kind={event.kind} severity={event.severity} size={38} />
        <View style={styles.texts}>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {FRONT_NAMES[event.theater]} · {isDayReplay ? progress : t('tapForDetails')}
          </Text>
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {event.title}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={faXmark}
        size={15}
        color={colors.textSecondary}
        label={t('showWholeDay')}
        onPress={onDismiss}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.chip },
  // The height fits two lines, so that the globe's insets do not change from event to event.
  event: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
  },
  texts: { flex: 1 },
});
