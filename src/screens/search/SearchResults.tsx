import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/EventRow';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import type { SearchEntry } from '@/models/api';
import { formatDate, formatMonthAndYear } from '@/models/timeFormat';

interface SearchResultsProps {
  entries: SearchEntry[];
  onOpenEvent: (eventId: string) => void;
}

export function SearchResults({ entries, onOpenEvent }: SearchResultsProps): ReactNode {
  const { t } = useTranslation('search');

  function renderMonthHeading(entry: SearchEntry, index: number): ReactNode {
    const month = formatMonthAndYear(entry.date);
    const previous = entries[index - 1];
    if (previous && formatMonthAndYear(previous.date) === month) return null;
    return (
      <View style={styles.heading}>
        <Text variant="label" role="heading" color={colors.textSecondary}>
          {month}
        </Text>
        {index === 0 && (
          <Text variant="metadata">{t('resultCount', { count: entries.length })}</Text>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <>
          {renderMonthHeading(item, index)}
          <EventRow
            event={item}
            time={formatDate(item.date)}
            onPress={() => onOpenEvent(item.id)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 14,
    paddingHorizontal: spacing.rowHorizontal,
  },
});
