import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import type { UtcDate } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

interface TopControlsProps {
  date: UtcDate;
  onOpenCalendar: () => void;
  onOpenSearch: () => void;
  onOpenLegend: () => void;
}

export function TopControls({
  date,
  onOpenCalendar,
  onOpenSearch,
  onOpenLegend,
}: TopControlsProps): ReactNode {
  const { t } = useTranslation(['globe', 'event', 'search']);
  return (
    <View style={styles.controls}>
      <Glass style={styles.dateSurface}>
        <Touchable
          label={t('openCalendar', { date: formatDate(date) })}
          onPress={onOpenCalendar}
          style={styles.dateChip}
        >
          <Icon icon={faCalendarDay} size={14} />
          <Text
            weight="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.date}
          >
            {formatDate(date)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {t('event:utc')}
          </Text>
        </Touchable>
      </Glass>
      <Glass>
        <IconButton icon={faMagnifyingGlass} label={t('search:title')} onPress={onOpenSearch} />
      </Glass>
      <Glass>
        <IconButton icon={faCircleInfo} label={t('legend.title')} onPress={onOpenLegend} />
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  dateSurface: { flexShrink: 1, marginRight: 'auto' },
  dateChip: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 15,
  },
  date: { flexShrink: 1 },
});
