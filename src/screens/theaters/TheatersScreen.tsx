import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeedPlaceholder, OfflineBanner } from '@/components/FeedStatus';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFeed } from '@/hooks/useFeed';
import { FRONT_IDS, type Strait } from '@/models/api';

import type { ScreenProps } from '../screenProps';
import { FrontCard, FrontCardSkeleton } from './FrontCard';
import { StraitDetail, StraitRow } from './StraitStatus';

export function TheatersScreen({ navigation }: ScreenProps<'Theaters'>): ReactNode {
  const { t } = useTranslation('theaters');
  const feedState = useFeed();
  const { feed } = feedState;
  const [openStrait, setOpenStrait] = useState<Strait | null>(null);

  return (
    <>
      <ScreenHeader title={t('title')} />
      <OfflineBanner {...feedState} />
      <ScrollPage refreshControl={<PullToRefresh onRefresh={feedState.refreshFeed} />}>
        {!feed && <FeedPlaceholder state={feedState} skeleton={<FrontsSkeleton />} />}
        {feed && (
          <>
            <View style={styles.cards}>
              <SectionHeading title={t('fronts')} note={t('frontsNote')} />
              {feed.fronts.map((front) => (
                <FrontCard
                  key={front.id}
                  front={front}
                  events={feed.events.filter((event) => event.theater === front.id)}
                  onPress={() =>
                    navigation.navigate('FeedTab', {
                      screen: 'Feed',
                      params: { frontId: front.id },
                      pop: true,
                    })
                  }
                />
              ))}
              <Text variant="metadata" style={styles.note}>
                {t('countsNote')}
              </Text>
            </View>
            <View>
              <SectionHeading title={t('straits')} note={t('straitsNote')} />
              {feed.straits.map((strait) => (
                <StraitRow key={strait.id} strait={strait} onPress={() => setOpenStrait(strait)} />
              ))}
            </View>
          </>
        )}
      </ScrollPage>
      <Sheet
        content={openStrait}
        renderContent={(strait) => <StraitDetail strait={strait} />}
        onClose={() => setOpenStrait(null)}
      />
    </>
  );
}

function SectionHeading({ title, note }: { title: string; note: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text variant="metadata">{note}</Text>
    </View>
  );
}

function FrontsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.cards}>
      <SkeletonBlock width={80} height={24} />
      {FRONT_IDS.map((frontId) => (
        <FrontCardSkeleton key={frontId} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 2,
  },
  note: { paddingHorizontal: 2 },
});
