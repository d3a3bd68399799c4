import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EventRowsSkeleton } from '@/components/EventRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors } from '@/constants/theme';
import type { DayState } from '@/hooks/useArchive';
import type { ReportedEvent } from '@/models/api';
import type { ViewInsets } from '@/models/globeMessages';

import { DayEventRow } from './DayEventRow';
import { useDayMessage } from './useDayMessage';

interface DayListProps {
  day: DayState;
  insets: ViewInsets;
  onOpenEvent: (event: ReportedEvent) => void;
}

export function DayList({ day, insets, onOpenEvent }: DayListProps): ReactNode {
  const message = useDayMessage(day);
  const contentStyle = { flexGrow: 1, paddingBottom: insets.bottom };
  return (
    <View style={[StyleSheet.absoluteFill, styles.list, { paddingTop: insets.top }]}>
      {day.status === 'loading' && <EventRowsSkeleton rowCount={4} />}
      {message && (
        <ScrollView contentContainerStyle={contentStyle}>
          <StatusMessage {...message} />
        </ScrollView>
      )}
      {day.events.length > 0 && (
        <FlashList
          data={day.events}
          keyExtractor={(event) => event.id}
          contentContainerStyle={contentStyle}
          renderItem={({ item }) => <DayEventRow event={item} onOpenEvent={onOpenEvent} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.screen },
});
