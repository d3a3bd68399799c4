import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventRowsSkeleton } from '@/components/EventRow';
import { FeedPlaceholder, OfflineBanner, StaleBanner } from '@/components/FeedStatus';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { FRONT_NAMES } from '@/constants/vocabulary';
import { useFeed } from '@/hooks/useFeed';
import { FRONT_IDS, type FrontId } from '@/models/api';

import type { ScreenProps } from '../screenProps';
import { FeedRow } from './FeedRow';

export function FeedScreen({ navigation, route }: ScreenProps<'Feed'>): ReactNode {
  const { t } = useTranslation(['feed', 'search']);
  const feedState = useFeed();
  const { feed } = feedState;
  const frontId = route.params?.frontId;
  const isShown = (id: FrontId): boolean => frontId === undefined || id === frontId;
  const setFrontId = (id: FrontId | undefined): void => navigation.setParams({ frontId: id });

  const emptyMessage = frontId ? (
    <StatusMessage
      icon={faNewspaper}
      title={t('empty')}
      description={t('emptyFrontHint', { front: FRONT_NAMES[frontId] })}
      action={{ label: t('showAllFronts'), onPress: () => setFrontId(undefined) }}
    />
  ) : (
    <StatusMessage
      icon={faNewspaper}
      title={t('empty')}
      description={t('emptyHint')}
      action={{ label: t('openArchive'), onPress: () => navigation.navigate('GlobeTab') }}
    />
  );

  return (
    <>
      <ScreenHeader title={t('title')}>
        <IconButton
          icon={faMagnifyingGlass}
          label={t('search:title')}
          onPress={() => navigation.navigate('Search')}
        />
      </ScreenHeader>
      <OfflineBanner {...feedState} />
      {feed && <StaleBanner fronts={feed.fronts.filter((front) => isShown(front.id))} />}
      <View style={styles.filters}>
        <FilterChips
          allLabel={t('allFronts')}
          options={FRONT_IDS}
          getLabel={(id) => FRONT_NAMES[id]}
          value={frontId}
          onChange={setFrontId}
        />
      </View>
      <FlashList
        key={frontId}
        testID="feed-list"
        data={feed?.events.filter((event) => isShown(event.theater))}
        keyExtractor={(event) => event.id}
        // The default would hold the scroll position and hide new reports above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={feedState.refreshFeed} />}
        ListEmptyComponent={
          feed ? (
            emptyMessage
          ) : (
            <FeedPlaceholder state={feedState} skeleton={<EventRowsSkeleton />} />
          )
        }
        renderItem={({ item }) => (
          <FeedRow
            event={item}
            onPress={() => navigation.navigate('StrikeDetail', { eventId: item.id })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: 8, paddingBottom: 2 },
  content: { flexGrow: 1 },
});
