import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  /** Controls after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: safeArea.top }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon={faChevronLeft} label={t('back')} onPress={onBack} />}
        {title !== undefined && (
          <Text
            variant="title"
            weight="semibold"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.title, !onBack && styles.leadingTitle]}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.bar },
  row: { height: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: 12 },
});
