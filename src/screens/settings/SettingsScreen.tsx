import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTableCellsLarge } from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsLinkRow, SettingsRow } from '@/components/ui/SettingsRow';
import { TextButton } from '@/components/ui/TextButton';

import type { ScreenProps } from '../screenProps';
import { useCachedDays } from './useCachedDays';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'widgets']);
  const { dayCount, kilobytes, clearDays } = useCachedDays();
  return (
    <>
      <ScreenHeader title={t('title')} />
      <ScrollPage>
        <SettingsGroup>
          <SettingsLinkRow
            icon={faTableCellsLarge}
            label={t('widgets:title')}
            description={t('widgets:summary')}
            onPress={() => navigation.navigate('Widgets')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('storage.title')} footer={t('storage.footer')}>
          <SettingsRow
            icon={faBoxArchive}
            label={t('storage.cachedDays')}
            description={t('storage.usage', { count: dayCount, kilobytes })}
          >
            {dayCount > 0 && <TextButton label={t('storage.clear')} onPress={clearDays} />}
          </SettingsRow>
        </SettingsGroup>
        <SettingsGroup title={t('appGroup')} footer={t('footer')}>
          <SettingsLinkRow
            icon={faCircleInfo}
            label={t('about.title')}
            description={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollPage>
    </>
  );
}
