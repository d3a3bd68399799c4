import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsLinkRow, SettingsRow } from '@/components/ui/SettingsRow';
import { Switch } from '@/components/ui/Switch';
import { STRAIT_NAMES } from '@/constants/vocabulary';

import { useStraitSummary } from '../useStraitSummary';
import { useStraitSelection } from './useStraitSelection';

export function StraitsField({ onOpenPicker }: { onOpenPicker: () => void }): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'editor' });
  const { straitIds, setStraitIds } = useStraitSelection();
  const summary = useStraitSummary(straitIds);
  return (
    <SettingsGroup title={t('straits')}>
      <SettingsRow label={t('straitChanges')}>
        <Switch
          label={t('straitChanges')}
          value={straitIds.length > 0}
          onValueChange={(isEnabled) => setStraitIds(isEnabled ? Object.keys(STRAIT_NAMES) : [])}
        />
      </SettingsRow>
      {straitIds.length > 0 && (
        <SettingsLinkRow label={t('straits')} value={summary} onPress={onOpenPicker} />
      )}
    </SettingsGroup>
  );
}
