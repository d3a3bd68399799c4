import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FrontMap } from '@/components/map/FrontMap';
import { Card } from '@/components/ui/Card';
import { Icon, type IconDefinition } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, trendColors } from '@/constants/theme';
import type { Front, ReportedEvent } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { getTrendCounts } from '@/models/frontActivity';
import { formatDate } from '@/models/timeFormat';

import { Sparkline } from './Sparkline';

const FRONT_MAP_SIZE = 92;
/** Below this window width, divided by the font scale, a front's name needs the map's space. */
const MIN_SCALED_WIDTH_FOR_MAP = 230;
const SPARKLINE_WIDTH_RATIO = 0.19;
const TREND_ICONS = { rising: faArrowTrendUp, steady: faArrowRight, easing: faArrowTrendDown };

interface FrontCardProps {
  front: Front;
  events: ReportedEvent[];
  onPress: () => void;
}

export function FrontCard({ front, events, onPress }: FrontCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasSpaceForMap = width / fontScale >= MIN_SCALED_WIDTH_FOR_MAP;
  const { label, color, icon, comparison } = useActivitySummary(front);
  return (
    <Touchable label={[front.name, label, comparison].filter(Boolean).join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        {hasSpaceForMap && (
          <View style={styles.map}>
            <FrontMap bbox={front.bbox} events={events} />
          </View>
        )}
        <View style={styles.body}>
          <View style={styles.texts}>
            <Text variant="row">{front.name}</Text>
            <View style={styles.summary}>
              {icon && <Icon icon={icon} size={13} color={color} />}
              <Text
                variant="metadata"
                weight={icon ? 'semibold' : 'regular'}
                color={color}
                style={icon && styles.trend}
              >
                {label}
              </Text>
              {comparison !== undefined && <Text variant="metadata">{comparison}</Text>}
            </View>
          </View>
          <Sparkline
            counts={front.counts7d}
            width={Math.round(width * SPARKLINE_WIDTH_RATIO)}
            color={icon ? color : colors.iconInactive}
          />
        </View>
      </Card>
    </Touchable>
  );
}

export function FrontCardSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={[styles.map, { backgroundColor: colors.control }]} />
      <View style={styles.body}>
        <View style={[styles.texts, { gap: 8 }]}>
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock width="75%" height={12} />
        </View>
        <SkeletonBlock width="28%" height={32} />
      </View>
    </Card>
  );
}

interface ActivitySummary {
  label: string;
  color: string;
  icon?: IconDefinition;
  comparison?: string;
}

/** Returns the trend of front, unless a stale source or an empty week makes it meaningless. */
function useActivitySummary(front: Front): ActivitySummary {
  const { t } = useTranslation(['theaters', 'feed']);
  if (front.staleSince !== undefined) {
    const date = formatDate(getUtcDate(front.staleSince));
    return { label: t('feed:stale', { date }), color: colors.bannerText };
  }
  if (front.counts7d.every((count) => count === 0)) {
    return { label: t('quietWeek'), color: colors.textSecondary };
  }
  return {
    label: t(`trends.${front.trend}`),
    color: trendColors[front.trend],
    icon: TREND_ICONS[front.trend],
    comparison: t('comparison', getTrendCounts(front)),
  };
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  map: { width: FRONT_MAP_SIZE, minHeight: FRONT_MAP_SIZE - 8 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, padding: 12 },
  texts: { flex: 1, gap: 3 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  trend: { textTransform: 'capitalize' },
});
