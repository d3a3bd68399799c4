import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, radii } from '@/constants/theme';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('search');
  return (
    <View style={styles.field}>
      <Icon icon={faMagnifyingGlass} size={14} color={colors.textSecondary} />
      <TextField
        label={t('fieldLabel')}
        placeholder={t('placeholder')}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      />
      {value !== '' && (
        <IconButton
          icon={faCircleXmark}
          size={16}
          color={colors.textSecondary}
          label={t('clearText')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.group,
  },
});
