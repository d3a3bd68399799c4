import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors } from '@/constants/theme';
import { usePersistedState } from '@/hooks/usePersistedState';
import { useServices } from '@/hooks/useServices';
import { type AlertRule, createDraftFromRule, NEW_ALERT_DRAFT } from '@/models/alerts/alertRule';

import type { ScreenProps } from '../screenProps';
import { AlertsFooter } from './AlertsFooter';
import { RuleCard } from './RuleCard';
import { useNotificationPermission } from './useNotificationPermission';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation(['alerts', 'app']);
  const { alerts } = useServices();
  const form = useFormContext();
  const { isDenied } = useNotificationPermission();
  const { status, state: rules, retryLoad } = usePersistedState(alerts.rules);
  const toggle = useMutation({
    mutationFn: (rule: AlertRule) => alerts.setRuleEnabled(rule, !rule.enabled),
  });
  const pendingRule = toggle.isPending ? toggle.variables : undefined;

  function openEditor(rule?: AlertRule): void {
    form.reset(rule ? createDraftFromRule(rule) : NEW_ALERT_DRAFT);
    navigation.navigate('AlertEditor', { ruleId: rule?.id });
  }

  return (
    <>
      <ScreenHeader title={t('title')}>
        <IconButton
          icon={faPlus}
          color={colors.action}
          label={t('editor.newTitle')}
          onPress={() => openEditor()}
        />
      </ScreenHeader>
      {isDenied && rules.length > 0 && (
        <Banner
          icon={faBellSlash}
          message={t('notificationsOff')}
          action={{ label: t('openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {toggle.isError && <ErrorBanner message={t('saveFailed')} />}
      <ScrollPage contentContainerStyle={styles.content}>
        {status === 'error' && (
          <StatusMessage
            icon={faTriangleExclamation}
            title={t('loadFailed')}
            description={t('loadFailedHint')}
            action={{ label: t('app:tryAgain'), onPress: retryLoad }}
          />
        )}
        {status === 'success' && rules.length === 0 && (
          <StatusMessage
            icon={faBell}
            title={t('empty')}
            description={t('emptyHint')}
            action={{ label: t('create'), onPress: () => openEditor() }}
          />
        )}
        {rules.map((rule) => (
          <RuleCard
            key={rule.id}
            // The switch shows its new position while the change is being stored.
            rule={rule.id === pendingRule?.id ? { ...rule, enabled: !pendingRule.enabled } : rule}
            onPress={() => openEditor(rule)}
            onToggle={() => toggle.mutate(rule)}
          />
        ))}
        {rules.length > 0 && <AlertsFooter />}
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
});
