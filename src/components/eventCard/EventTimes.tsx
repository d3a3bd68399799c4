import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { ReportedEvent } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { formatDate, formatDateTime, hasReportedTime } from '@/models/timeFormat';

import { Text } from '../ui/Text';

export function EventTimes({ event }: { event: ReportedEvent }): ReactNode {
  const { t } = useTranslation('event');
  const { clock } = useServices();
  const timeMs = Date.parse(event.occurredAt);
  const fields = hasReportedTime(event)
    ? [
        { label: t('utc'), value: formatDateTime(timeMs, 'UTC') },
        { label: t('localTime'), value: formatDateTime(timeMs, clock.getTimeZone()) },
      ]
    : [
        { label: t('date'), value: formatDate(getUtcDate(timeMs)) },
        { label: t('time'), value: t('timeNotReported') },
      ];
  return (
    <View style={styles.fields}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="metadata">{label}</Text>
          <Text variant="label" weight="medium">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 36, rowGap: 8 },
});
