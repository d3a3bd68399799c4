import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedState } from '@/hooks/useFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { useServices } from '@/hooks/useServices';
import type { Front } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { findStaleFronts } from '@/models/frontActivity';
import { formatList } from '@/models/listFormat';
import { formatDate, formatRecentTime } from '@/models/timeFormat';

import { Banner } from './ui/Banner';
import { StatusMessage } from './ui/StatusMessage';

export function OfflineBanner({ feed, hasFailed }: FeedState): ReactNode {
  const { t } = useTranslation('feed');
  const { clock } = useServices();
  const nowMs = useNowMs();
  if (!feed || !hasFailed) return null;
  const time = formatRecentTime(feed.fetchedAtMs, nowMs, clock.getTimeZone());
  return <Banner icon={faCloud} message={t('offline', { time })} />;
}

/** Says which of fronts have a source that stopped reporting. */
export function StaleBanner({ fronts }: { fronts: Front[] }): ReactNode {
  const { t } = useTranslation('feed');
  const stale = findStaleFronts(fronts);
  if (!stale) return null;
  const notice = t('stale', { date: formatDate(getUtcDate(stale.sinceMs)) });
  const names = formatList(stale.fronts.map((front) => front.name));
  const areAllStale = stale.fronts.length === fronts.length;
  return <Banner icon={faClock} message={areAllStale ? notice : `${notice}: ${names}`} />;
}

/** What a screen shows while there is no cached feed: its skeleton, or the failure. */
export function FeedPlaceholder({
  state,
  skeleton,
}: {
  state: FeedState;
  skeleton: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['feed', 'app']);
  if (!state.hasFailed || state.isFetching) return skeleton;
  return (
    <StatusMessage
      icon={faTriangleExclamation}
      title={t('failed')}
      description={t('failedHint')}
      action={{ label: t('app:tryAgain'), onPress: state.refreshFeed }}
    />
  );
}
