import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faShip } from '@fortawesome/free-solid-svg-icons/faShip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeverityBar } from '@/components/SeverityBar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import { type AlertRule, getDefaultRuleName } from '@/models/alerts/alertRule';
import { FRONT_IDS } from '@/models/api';

import { useStraitSummary } from './useStraitSummary';

interface RuleCardProps {
  rule: AlertRule;
  onPress: () => void;
  onToggle: () => void;
}

export function RuleCard({ rule, onPress, onToggle }: RuleCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { name, fronts, minSeverity, quietStart, quietEnd } = rule;
  const straitSummary = useStraitSummary(rule.straitIds);
  const frontLabels =
    fronts.length === FRONT_IDS.length ? [t('allFronts')] : fronts.map((id) => FRONT_NAMES[id]);
  const hasCustomName = name !== getDefaultRuleName(fronts);
  const threshold = fronts.length > 0 && t('threshold', { severity: minSeverity });
  const quietHours = quietStart === quietEnd ? t('noQuietHours') : `${quietStart}–${quietEnd}`;
  const details = [...frontLabels, threshold, quietHours, straitSummary].filter(Boolean);

  return (
    <Card>
      <Touchable
        label={t('editRule', { name })}
        accessibilityHint={details.join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <Text
          variant="row"
          color={rule.enabled ? colors.text : colors.textSecondary}
          style={styles.name}
        >
          {name}
        </Text>
        {threshold && (
          <View style={styles.line}>
            <SeverityBar severity={minSeverity} width={64} />
            <Text variant="metadata">{threshold}</Text>
          </View>
        )}
        <View style={styles.line}>
          {hasCustomName && frontLabels.map((label) => <Chip key={label} label={label} />)}
          <Chip icon={faMoon} label={quietHours} />
          {rule.straitChanges && <Chip icon={faShip} color={colors.action} label={straitSummary} />}
        </View>
      </Touchable>
      <View style={styles.switch}>
        <Switch label={name} value={rule.enabled} onValueChange={onToggle} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 14, paddingTop: 16 },
  name: { paddingRight: 72 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  switch: {
    position: 'absolute',
    top: 5,
    right: 14,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
});
