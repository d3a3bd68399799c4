import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import type { ReportedEvent } from '@/models/api';
import { getCasualtiesAuthor } from '@/models/eventCredit';

import { FrontTag } from '../FrontTag';
import { KindBadge } from '../KindBadge';
import { SeverityBar } from '../SeverityBar';
import { Text } from '../ui/Text';
import { EventHardware, EventPositions } from './EventPositions';
import { EventTimes } from './EventTimes';
import { SourceList } from './SourceList';

const MAX_LARGE_TITLE_LENGTH = 70;

export function EventCard({ event }: { event: ReportedEvent }): ReactNode {
  const { t } = useTranslation('event');
  const casualtiesAuthor = getCasualtiesAuthor(event);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <KindBadge kind={event.kind} severity={event.severity} size={56} />
        <Text
          variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'row' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {event.title}
        </Text>
      </View>
      <View style={styles.tags}>
        <FrontTag frontId={event.theater} />
        <SeverityBar severity={event.severity} width={88} />
        <Text variant="metadata">{t('severity', { severity: event.severity })}</Text>
      </View>
      <EventTimes event={event} />
      {event.correctionNote !== undefined && (
        <View style={styles.correction}>
          <Text variant="label" color={colors.bannerText}>
            {t('correction')}
          </Text>
          <Text color={colors.bannerText}>{event.correctionNote}</Text>
        </View>
      )}
      <Text selectable>{event.summary}</Text>
      {event.casualtiesText !== null && (
        <View style={styles.quotation}>
          <Text variant="metadata">
            {casualtiesAuthor ? t('casualtiesBy', { author: casualtiesAuthor }) : t('casualties')}
          </Text>
          <Text color={colors.textSecondary}>
            “<Text weight="medium">{event.casualtiesText}</Text>”
          </Text>
        </View>
      )}
      <EventPositions event={event} />
      <SourceList sources={event.sources} attribution={event.attribution} />
      <EventHardware event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingHorizontal: spacing.page, paddingVertical: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  title: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  correction: { gap: 2, padding: 12, borderRadius: radii.card, backgroundColor: colors.bannerFill },
  quotation: { paddingLeft: 12, borderLeftWidth: 2, borderColor: colors.track },
});
