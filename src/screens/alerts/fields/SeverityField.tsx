import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getSeverityColor, getTintedFill, radii, sizes } from '@/constants/theme';
import { SEVERITY_DESCRIPTIONS, SEVERITY_LEVELS } from '@/constants/vocabulary';
import type { AlertDraft } from '@/models/alerts/alertRule';

/** The chosen level is solid, and the levels above it, which also alert, are tinted. */
function getLevelFill(level: number, minSeverity: number): string {
  if (level < minSeverity) return colors.control;
  return level === minSeverity ? getSeverityColor(level) : getTintedFill(getSeverityColor(level));
}

export function SeverityField(): ReactNode {
  const { t } = useTranslation('alerts');
  const { field } = useController<AlertDraft, 'minSeverity'>({ name: 'minSeverity' });
  const description = SEVERITY_DESCRIPTIONS[field.value];
  return (
    <SettingsGroup title={t('editor.minSeverity')}>
      <View style={styles.content}>
        <View role="radiogroup" style={styles.levels}>
          {SEVERITY_LEVELS.map((level) => (
            <Touchable
              key={level}
              role="radio"
              label={t('threshold', { severity: level })}
              aria-checked={level === field.value}
              onPress={() => field.onChange(level)}
              style={[styles.level, { backgroundColor: getLevelFill(level, field.value) }]}
            >
              <Text variant="row" color={level === field.value ? colors.textOnFill : colors.text}>
                {level}
              </Text>
            </Touchable>
          ))}
        </View>
        <Text variant="metadata" aria-live="polite">
          {field.value === SEVERITY_LEVELS.length
            ? description
            : t('editor.orWorse', { description })}
        </Text>
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 12 },
  levels: { flexDirection: 'row', gap: 6 },
  level: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
