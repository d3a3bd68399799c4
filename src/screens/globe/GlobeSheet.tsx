import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingEventMessage } from '@/components/eventCard/MissingEventMessage';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { DayEventRow } from './DayEventRow';
import { EventSheetContent } from './EventSheetContent';
import { Legend } from './Legend';
import { MonthCalendar } from './MonthCalendar';
import type { GlobeSheetContent, GlobeState } from './useGlobeState';

/** One sheet shows every kind of content, because iOS cannot present two modals at once. */
export function GlobeSheet({ state }: { state: GlobeState }): ReactNode {
  const { t } = useTranslation('globe');

  function renderContent(content: GlobeSheetContent): ReactNode {
    if (content.type === 'event') {
      return <EventSheetContent event={content.event} onReplay={state.replayEvent} />;
    }
    return (
      <SheetScrollView>
        {content.type === 'calendar' && <MonthCalendar {...state.datePicker} />}
        {content.type === 'legend' && <Legend />}
        {content.type === 'missingEvent' && (
          <MissingEventMessage reason={content.reason} onRetry={content.onRetry} />
        )}
        {content.type === 'cluster' && (
          <>
            <Text variant="section" role="heading" style={styles.heading}>
              {t('clusterTitle', { count: content.events.length })}
            </Text>
            {content.events.map((event) => (
              <DayEventRow key={event.id} event={event} onOpenEvent={state.openEvent} />
            ))}
          </>
        )}
      </SheetScrollView>
    );
  }

  return (
    <Sheet
      content={state.sheet}
      renderContent={renderContent}
      dimsBackdrop={false}
      onClose={state.closeSheet}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.rowHorizontal, paddingVertical: 6 },
});
