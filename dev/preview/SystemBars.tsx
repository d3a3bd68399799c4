import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import { formatClockTime } from '@/models/timeFormat';
import { systemClock } from '@/services/systemClock';

import { previewDevice } from './previewDevice';

function getClockTime(): string {
  return formatClockTime(systemClock.getNowMs(), systemClock.getTimeZone());
}

/** A phone's status bar and home indicator, which show whether content stays clear of them. */
export function SystemBars({ insets }: { insets: EdgeInsets }): ReactNode {
  const isOffline = useStore(previewDevice, (state) => state.isOffline);
  const [clockTime, setClockTime] = useState(getClockTime);

  useEffect(() => {
    const timer = setInterval(() => setClockTime(getClockTime()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.statusBar, { height: insets.top, paddingHorizontal: insets.top * 0.7 }]}>
        <Text variant="label" style={styles.time}>
          {clockTime}
        </Text>
        <Icon icon={isOffline ? faPlane : faWifi} size={15} />
        <Icon icon={faBatteryFull} size={20} />
      </View>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  time: { flex: 1 },
  homeIndicator: {
    width: 134,
    height: 5,
    alignSelf: 'center',
    marginBottom: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
