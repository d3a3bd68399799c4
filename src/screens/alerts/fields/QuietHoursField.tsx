import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Switch } from '@/components/ui/Switch';
import { useServices } from '@/hooks/useServices';
import type { AlertDraft } from '@/models/alerts/alertRule';

const DEFAULT_QUIET_START = '22:00';
const DEFAULT_QUIET_END = '07:00';

export function QuietHoursField(): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'editor' });
  const { TimeField } = useServices().views;
  const { field: start } = useController<AlertDraft, 'quietStart'>({ name: 'quietStart' });
  const { field: end } = useController<AlertDraft, 'quietEnd'>({ name: 'quietEnd' });
  const isEnabled = start.value !== null;
  const footer = start.value === end.value ? t('quietHoursEqual') : t('quietHoursFooter');

  function setEnabled(value: boolean): void {
    start.onChange(value ? DEFAULT_QUIET_START : null);
    end.onChange(value ? DEFAULT_QUIET_END : null);
  }

  return (
    <SettingsGroup title={t('quietHours')} footer={isEnabled ? footer : undefined}>
      <SettingsRow label={t('staySilent')}>
        <Switch label={t('staySilent')} value={isEnabled} onValueChange={setEnabled} />
      </SettingsRow>
      {start.value !== null && (
        <SettingsRow label={t('from')}>
          <TimeField label={t('from')} value={start.value} onChange={start.onChange} />
        </SettingsRow>
      )}
      {end.value !== null && (
        <SettingsRow label={t('until')}>
          <TimeField label={t('until')} value={end.value} onChange={end.onChange} />
        </SettingsRow>
      )}
    </SettingsGroup>
  );
}
