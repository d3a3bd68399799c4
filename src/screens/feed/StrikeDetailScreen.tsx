import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EventCard } from '@/components/eventCard/EventCard';
import { MissingEventMessage } from '@/components/eventCard/MissingEventMessage';
import { ReplayButton } from '@/components/eventCard/ReplayButton';
import { ShareButton } from '@/components/eventCard/ShareButton';
import { EventMap } from '@/components/EventMap';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { colors, spacing } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import { useEvent } from '@/hooks/useEvent';
import type { ReportedEvent } from '@/models/api';
import { hasCoordinates } from '@/models/eventGeometry';

import type { ScreenProps } from '../screenProps';

const MAP_HEIGHT_RATIO = 0.26;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function StrikeDetailScreen({ navigation, route }: ScreenProps<'StrikeDetail'>): ReactNode {
  const { t } = useTranslation('feed');
  const { eventId } = route.params;
  const { lookup, retryLookup } = useEvent(eventId);

  if (lookup.status !== 'found') {
    return (
      <>
        <ScreenHeader title={t('detailTitle')} onBack={navigation.goBack} />
        <ScrollPage>
          {lookup.status === 'loading' ? (
            <DetailSkeleton />
          ) : (
            <MissingEventMessage reason={lookup} onRetry={retryLookup} />
          )}
        </ScrollPage>
      </>
    );
  }

  const { event } = lookup;
  return (
    <>
      <ScreenHeader title={FRONT_NAMES[event.theater]} onBack={navigation.goBack}>
        <ShareButton event={event} />
      </ScreenHeader>
      <ScrollView>
        {hasCoordinates(event) && <MapBanner event={event} />}
        <View style={styles.card}>
          <EventCard event={event} />
        </View>
      </ScrollView>
      {hasCoordinates(event) && (
        <View style={styles.footer}>
          <ReplayButton
            onPress={() =>
              navigation.navigate('GlobeTab', { screen: 'Globe', params: { eventId }, pop: true })
            }
          />
        </View>
      )}
    </>
  );
}

function MapBanner({ event }: { event: ReportedEvent }): ReactNode {
  const { height } = useWindowDimensions();
  const events = useMemo(() => [event], [event]);
  return (
    <View style={{ height: Math.round(height * MAP_HEIGHT_RATIO) }}>
      <EventMap events={events} selectedEventId={event.id} playback={null} insets={NO_INSETS} />
    </View>
  );
}

function DetailSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height={180} />
      <SkeletonBlock width="80%" height={24} />
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock width="100%" height={96} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  footer: {
    paddingHorizontal: spacing.page,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
  skeleton: { gap: 14 },
});
