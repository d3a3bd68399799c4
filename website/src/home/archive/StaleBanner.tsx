import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getUtcDate, type UtcDate } from '@/models/calendar';
import { findStaleFronts } from '@/models/frontActivity';
import { formatList } from '@/models/listFormat';
import { formatDate } from '@/models/timeFormat';

import { Banner } from '../../components/Banner';
import { fetchFronts, REFRESH_INTERVAL_MS } from '../data/apiClient';

/** Says which fronts have had no update since date or earlier, so that a low count is not read as calm. */
export function StaleBanner({ date }: { date: UtcDate | null }): ReactNode {
  const { data: fronts = [] } = useQuery({
    queryKey: ['fronts'],
    queryFn: fetchFronts,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const stale = findStaleFronts(
    fronts.filter(({ staleSince }) => date && staleSince && getUtcDate(staleSince) <= date),
  );
  if (!stale) return null;
  const notice = `Not updated since ${formatDate(getUtcDate(stale.sinceMs))}`;
  const names = formatList(stale.fronts.map((front) => front.name));
  const areAllStale = stale.fronts.length === fronts.length;
  return <Banner icon={faClock} message={areAllStale ? notice : `${notice}: ${names}`} />;
}
