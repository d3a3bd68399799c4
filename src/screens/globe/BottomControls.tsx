import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { Skeleton } from '@/components/ui/Skeleton';
import { colors, radii } from '@/constants/theme';
import { hasCoordinates } from '@/models/eventGeometry';

import { ArchiveRail } from './ArchiveRail';
import { MapNotice } from './MapNotice';
import { ReplayBar } from './ReplayBar';
import { ReplayCaption } from './ReplayCaption';
import { useDayMessage } from './useDayMessage';
import type { GlobeState } from './useGlobeState';
import { ViewToggle } from './ViewToggle';

interface BottomControlsProps {
  state: GlobeState;
  onHeightChange: (height: number) => void;
}

export function BottomControls({ state, onHeightChange }: BottomControlsProps): ReactNode {
  const { day, replay, viewMode } = state;
  const isMapVisible = viewMode === 'globe';
  const canReplay = replay.timeline.entries.length > 0;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <RailScrim />
      <View style={styles.controls}>
        {isMapVisible && <MapCaption state={state} />}
        <View style={styles.row}>
          {isMapVisible && canReplay && <ReplayBar replay={replay} />}
          {isMapVisible && !canReplay && day.status === 'loading' && (
            <Skeleton style={styles.barSkeleton} />
          )}
          <ViewToggle viewMode={viewMode} onChange={state.changeViewMode} />
        </View>
      </View>
      <ArchiveRail {...state.datePicker} />
    </View>
  );
}

/** Names the event in view, or says why the map is empty. */
function MapCaption({ state }: { state: GlobeState }): ReactNode {
  const { t } = useTranslation(['globe', 'event']);
  const { day, replay, selectedEvent } = state;
  const dayMessage = useDayMessage(day);

  if (replay.playback || selectedEvent) {
    return (
      <ReplayCaption
        replay={replay}
        selectedEvent={selectedEvent}
        onOpenEvent={state.openEvent}
        onDismiss={state.showWholeDay}
      />
    );
  }
  if (dayMessage) return <MapNotice {...dayMessage} />;
  if (day.status === 'loaded' && !day.events.some(hasCoordinates)) {
    const action = { label: t('showList'), onPress: () => state.changeViewMode('list') };
    return (
      <MapNotice icon={faLocationDot} title={t('event:locationNotReported')} action={action} />
    );
  }
  return null;
}

/** Darkens the map behind the rail, so that the dates keep their contrast. */
function RailScrim(): ReactNode {
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="railScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.bar} stopOpacity={0} />
            <Stop offset="0.5" stopColor={colors.bar} stopOpacity={0.92} />
            <Stop offset="1" stopColor={colors.bar} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#railScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 10,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 148, pointerEvents: 'none' },
  controls: { gap: 8, paddingHorizontal: 12, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
  barSkeleton: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.control },
});
