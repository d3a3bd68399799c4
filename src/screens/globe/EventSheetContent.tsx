import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EventCard } from '@/components/eventCard/EventCard';
import { ReplayButton } from '@/components/eventCard/ReplayButton';
import { ShareButton } from '@/components/eventCard/ShareButton';
import { Button } from '@/components/ui/Button';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { colors, radii, spacing } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { ReportedEvent } from '@/models/api';
import { hasCoordinates } from '@/models/eventGeometry';

/** The part of the window's height that the card may cover. The event is framed in the rest. */
export const EVENT_SHEET_HEIGHT_RATIO = 0.58;

interface EventSheetContentProps {
  event: ReportedEvent;
  onReplay: (event: ReportedEvent) => void;
}

export function EventSheetContent({ event, onReplay }: EventSheetContentProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View testID="event-sheet" style={{ maxHeight: height * EVENT_SHEET_HEIGHT_RATIO }}>
      <SheetScrollView>
        <EventCard event={event} />
      </SheetScrollView>
      <View style={styles.footer}>
        <View style={styles.replay}>
          {hasCoordinates(event) ? (
            <ReplayButton onPress={() => onReplay(event)} />
          ) : (
            <ReportButton event={event} />
          )}
        </View>
        <View style={styles.share}>
          <ShareButton event={event} />
        </View>
      </View>
    </View>
  );
}

function ReportButton({ event }: { event: ReportedEvent }): ReactNode {
  const { t } = useTranslation('event');
  const openUrl = useOpenUrl();
  const [source] = event.sources;
  return (
    source && (
      <Button variant="secondary" label={t('readReport')} onPress={() => openUrl(source.url)} />
    )
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
  replay: { flex: 1 },
  share: { padding: 2, borderRadius: radii.card, backgroundColor: colors.control },
});
