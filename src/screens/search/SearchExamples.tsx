import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';

export function SearchExamples({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <View style={styles.examples}>
      {t('examples', { returnObjects: true }).map((text) => (
        <Touchable key={text} label={text} onPress={() => onSelect(text)} style={styles.example}>
          <Chip label={text} color={colors.action} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
  example: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
