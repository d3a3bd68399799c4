import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ToggleChip({ label, role, isChecked, onPress }: ToggleChipProps): ReactNode {
  const contentColor = isChecked ? colors.textOnFill : colors.text;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isChecked && styles.checked]}>
        {isChecked && role === 'checkbox' && <Icon icon={faCheck} size={11} color={contentColor} />}
        <Text variant="label" color={contentColor}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, paddingVertical: 4, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  checked: { backgroundColor: colors.text },
});
