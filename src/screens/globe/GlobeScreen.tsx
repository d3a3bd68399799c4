import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventMap } from '@/components/EventMap';
import type { EventScene } from '@/models/eventScene';

import type { ScreenProps } from '../screenProps';
import { BottomControls } from './BottomControls';
import { DayList } from './DayList';
import { EVENT_SHEET_HEIGHT_RATIO } from './EventSheetContent';
import { GlobeSheet } from './GlobeSheet';
import { MapNotice } from './MapNotice';
import { TopControls } from './TopControls';
import type { GlobeStatus } from './useGlobeBridge';
import { useGlobeState } from './useGlobeState';
import { useReplayLink } from './useReplayLink';
import { WebGlobe } from './WebGlobe';

const SHEET_HANDLE_HEIGHT = 24;

export function GlobeScreen({ navigation, route }: ScreenProps<'Globe'>): ReactNode {
  const { t } = useTranslation('globe');
  const state = useGlobeState();
  const [globeStatus, setGlobeStatus] = useState<GlobeStatus>('loading');
  useReplayLink(route.params, state, globeStatus !== 'loading');

  const safeArea = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const cardHeight = useWindowDimensions().height * EVENT_SHEET_HEIGHT_RATIO;
  const sheetOverlap = cardHeight + SHEET_HANDLE_HEIGHT + safeArea.bottom - tabBarHeight;
  const [top, setTop] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const isCardOpen = state.sheet?.type === 'event';
  const bottom = isCardOpen ? sheetOverlap : controlsHeight;
  const insets = useMemo(() => ({ top, right: 0, bottom, left: 0 }), [top, bottom]);

  const { selectedDate } = state.datePicker;
  const isMapIdle = state.viewMode === 'globe' && !state.sheet && !state.replay.playback;
  const scene: EventScene = {
    events: state.events,
    selectedEventId: state.selectedEvent?.id ?? null,
    // An open card shows its whole event, not the instant at which the replay paused.
    playback: isCardOpen ? null : state.replay.playback,
    insets,
  };

  return (
    <View style={styles.screen}>
      <View aria-hidden={state.viewMode === 'list'} style={StyleSheet.absoluteFill}>
        {globeStatus === 'failed' ? (
          <EventMap {...scene} onTapEvents={state.openEvents} />
        ) : (
          <WebGlobe
            scene={scene}
            isLoading={globeStatus === 'loading'}
            onTapEvents={state.openEvents}
            onStatusChange={setGlobeStatus}
          />
        )}
      </View>
      {state.viewMode === 'list' && (
        <DayList key={selectedDate} day={state.day} insets={insets} onOpenEvent={state.openEvent} />
      )}
      <View
        style={[styles.top, { paddingTop: safeArea.top + 8 }]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <TopControls
          date={selectedDate}
          onOpenCalendar={() => state.openSheet({ type: 'calendar' })}
          onOpenSearch={() => navigation.navigate('Search')}
          onOpenLegend={() => state.openSheet({ type: 'legend' })}
        />
        {globeStatus === 'failed' && isMapIdle && (
          <MapNotice
            icon={faMap}
            title={t('fallback')}
            action={{ label: t('retryGlobe'), onPress: () => setGlobeStatus('loading') }}
          />
        )}
      </View>
      <BottomControls state={state} onHeightChange={setControlsHeight} />
      <GlobeSheet state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { gap: 8, paddingHorizontal: 12, paddingBottom: 8, pointerEvents: 'box-none' },
});
