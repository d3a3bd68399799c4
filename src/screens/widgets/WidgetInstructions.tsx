import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';

export function WidgetInstructions(): ReactNode {
  const { t } = useTranslation('widgets', { keyPrefix: 'instructions' });
  const steps = t(Platform.OS === 'android' ? 'android' : 'ios', { returnObjects: true });
  return (
    <SettingsGroup title={t('title')} footer={t('footer')}>
      {steps.map(({ title, text }) => (
        <SettingsRow key={title} label={title} description={text} />
      ))}
    </SettingsGroup>
  );
}
