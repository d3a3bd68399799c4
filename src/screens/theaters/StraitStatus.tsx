import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceList } from '@/components/eventCard/SourceList';
import { Chip } from '@/components/ui/Chip';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, straitStatusColors } from '@/constants/theme';
import type { Strait } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

export function StraitRow({ strait, onPress }: { strait: Strait; onPress: () => void }): ReactNode {
  const { t } = useTranslation('theaters');
  return (
    <Touchable
      label={`${strait.name}, ${t(`statuses.${strait.status}`)}`}
      onPress={onPress}
      style={styles.row}
    >
      <StraitSummary strait={strait} />
    </Touchable>
  );
}

export function StraitDetail({ strait }: { strait: Strait }): ReactNode {
  const { t } = useTranslation('theaters');
  return (
    <SheetScrollView contentContainerStyle={styles.detail}>
      <StraitSummary strait={strait} />
      {strait.note !== '' && <Text>{strait.note}</Text>}
      {strait.sources && <SourceList sources={strait.sources} />}
      <Text variant="metadata">{t('straitDisclaimer')}</Text>
    </SheetScrollView>
  );
}

function StraitSummary({ strait }: { strait: Strait }): ReactNode {
  const { t } = useTranslation('theaters');
  const isUnreported = strait.status === 'unknown' && !strait.sources?.length;
  // Reports rarely give the hour of a change, so only the date is shown.
  const date = formatDate(getUtcDate(strait.changedAt));
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <Text variant="row">{strait.name}</Text>
        <Text variant="metadata">{isUnreported ? t('noStatus') : t('changed', { date })}</Text>
      </View>
      <Chip label={t(`statuses.${strait.status}`)} color={straitStatusColors[strait.status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 2,
    paddingVertical: spacing.rowVertical,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  texts: { flexGrow: 1, flexShrink: 1 },
  detail: { gap: 14, padding: spacing.page, paddingTop: 6 },
});
