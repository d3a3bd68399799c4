import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsCheckRow } from '@/components/ui/SettingsRow';
import { STRAIT_NAMES } from '@/constants/vocabulary';

import type { ScreenProps } from '../screenProps';
import { toggleOption } from './fields/toggleOption';
import { useStraitSelection } from './fields/useStraitSelection';

export function StraitPickerScreen({ navigation }: ScreenProps<'StraitPicker'>): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'editor' });
  const { straitIds, setStraitIds } = useStraitSelection();
  return (
    <>
      <ScreenHeader title={t('straits')} onBack={navigation.goBack} />
      <ScrollPage>
        <SettingsGroup footer={t('straitsFooter')}>
          {Object.entries(STRAIT_NAMES).map(([id, name]) => (
            <SettingsCheckRow
              key={id}
              role="checkbox"
              label={name}
              isChecked={straitIds.includes(id)}
              onPress={() => setStraitIds(toggleOption(straitIds, id))}
            />
          ))}
        </SettingsGroup>
      </ScrollPage>
    </>
  );
}
