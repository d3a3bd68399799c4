import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { AlertDraft } from '@/models/alerts/alertRule';

import { useNotificationPermission } from './useNotificationPermission';

interface RuleEditor {
  isFirstRule: boolean;
  hasFailed: boolean;
  saveRule: (draft: AlertDraft) => void;
  deleteRule: (ruleId: string) => Promise<void>;
}

/** Stores the draft and closes the editor. Leaving with unsaved changes asks first. */
export function useRuleEditor(editedRuleId: string | undefined): RuleEditor {
  const { t } = useTranslation('alerts', { keyPrefix: 'editor' });
  const { alerts, confirmAction, logWarning } = useServices();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const { requestPermission } = useNotificationPermission();
  const [isFirstRule] = useState(() => alerts.rules.store.getState().length === 0);

  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: (writeChange: () => Promise<void>) => writeChange(),
  });

  usePreventRemove(isDirty && !isSuccess, async ({ data }) => {
    const isConfirmed = await confirmAction(t('confirmDiscard', { returnObjects: true }));
    if (isConfirmed) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function storeDraft(draft: AlertDraft): Promise<void> {
    await alerts.saveRule(draft, editedRuleId);
    if (!isFirstRule) return;
    await requestPermission().catch((error) =>
      logWarning(`Permission request failed: ${String(error)}`),
    );
  }

  return {
    isFirstRule,
    hasFailed: isError,
    saveRule(draft) {
      if (!isPending && !isSuccess) mutate(() => storeDraft(draft));
    },
    async deleteRule(ruleId) {
      const isConfirmed = await confirmAction(t('confirmDelete', { returnObjects: true }));
      if (isConfirmed) mutate(() => alerts.deleteRule(ruleId));
    },
  };
}
