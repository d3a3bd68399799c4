import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTintedFill, radii, sizes } from '@/constants/theme';

import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  label: string;
  description?: string;
  icon?: IconDefinition;
}

/** A label with a trailing control. */
export function SettingsRow({
  label,
  description,
  icon,
  children,
}: RowContent & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={15} color={colors.action} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        {description !== undefined && <Text variant="metadata">{description}</Text>}
      </View>
      {children}
    </View>
  );
}

/** A row that opens another page. */
export function SettingsLinkRow({
  value,
  onPress,
  ...content
}: RowContent & { value?: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      label={value ? `${content.label}, ${value}` : content.label}
      accessibilityHint={content.description}
      onPress={onPress}
    >
      <SettingsRow {...content}>
        {value !== undefined && (
          <Text color={colors.textSecondary} numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
        <Icon icon={faChevronRight} size={13} color={colors.iconInactive} />
      </SettingsRow>
    </Touchable>
  );
}

/** One option of a checkmark list. */
export function SettingsCheckRow({
  role,
  isChecked,
  onPress,
  ...content
}: RowContent & {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable label={content.label} role={role} aria-checked={isChecked} onPress={onPress}>
      <SettingsRow {...content}>
        {isChecked && <Icon icon={faCheck} color={colors.action} />}
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
  },
  icon: { padding: 8, borderRadius: radii.badge, backgroundColor: getTintedFill(colors.action) },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  value: { maxWidth: '55%' },
});
