import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import type { ReportedEvent } from '@/models/api';

import { FrontTag } from './FrontTag';
import { KindBadge } from './KindBadge';
import { SeverityBar } from './SeverityBar';
import { Skeleton, SkeletonBlock } from './ui/Skeleton';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface EventRowProps {
  event: Pick<ReportedEvent, 'title' | 'theater' | 'kind' | 'severity'>;
  time?: string;
  detail?: string;
  onPress: () => void;
  /** A second control at the end of the row. */
  accessory?: ReactNode;
}

export function EventRow({ event, time, detail, onPress, accessory }: EventRowProps): ReactNode {
  const { t } = useTranslation('event');
  const { title, theater, kind, severity } = event;
  const labelParts = [title, FRONT_NAMES[theater], time, detail, t('severity', { severity })];
  return (
    <View style={styles.container}>
      <Touchable
        testID="event-row"
        label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.row, accessory !== undefined && styles.rowBeforeAccessory]}
      >
        <View style={styles.texts}>
          <Text variant="row">{title}</Text>
          <View style={styles.metadata}>
            <FrontTag frontId={theater} />
            {time !== undefined && <Text variant="metadata">{time}</Text>}
            {detail !== undefined && (
              <Text variant="metadata" numberOfLines={1} style={styles.detail}>
                {time !== undefined && '· '}
                <Text variant="metadata">{detail}</Text>
              </Text>
            )}
          </View>
        </View>
        <View style={styles.badge}>
          <KindBadge kind={kind} severity={severity} />
          <SeverityBar severity={severity} width={sizes.badge} />
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

export function EventRowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.container}>
          <View style={styles.row}>
            <View style={styles.texts}>
              <SkeletonBlock width="92%" height={16} />
              <SkeletonBlock width="60%" height={16} />
              <SkeletonBlock width="38%" height={20} />
            </View>
            <SkeletonBlock width={sizes.badge} height={sizes.badge} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: spacing.rowVertical,
    paddingHorizontal: spacing.rowHorizontal,
  },
  rowBeforeAccessory: { paddingRight: 4 },
  texts: { flex: 1, gap: 7 },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  detail: { flexShrink: 1 },
  badge: { gap: 5 },
});
