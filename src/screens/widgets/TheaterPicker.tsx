import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsCheckRow, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { FRONT_NAMES } from '@/constants/vocabulary';
import { FRONT_IDS, type FrontId } from '@/models/api';

interface TheaterPickerProps {
  selectedFrontId?: FrontId;
  /** The fronts that another configuration already shows. */
  unavailableFrontIds?: FrontId[];
  hasFailed: boolean;
  onSelect: (frontId: FrontId) => void;
  onBack: () => void;
  /** Controls below the list. */
  children?: ReactNode;
}

export function TheaterPicker({
  selectedFrontId,
  unavailableFrontIds = [],
  hasFailed,
  onSelect,
  onBack,
  children,
}: TheaterPickerProps): ReactNode {
  const { t } = useTranslation('widgets');
  return (
    <>
      <ScreenHeader title={t('content.chooseTheater')} onBack={onBack} />
      {hasFailed && <ErrorBanner message={t('saveFailed')} />}
      <ScrollPage>
        <SettingsGroup footer={t('pickerFooter')}>
          {FRONT_IDS.map((frontId) =>
            unavailableFrontIds.includes(frontId) ? (
              <SettingsRow key={frontId} label={FRONT_NAMES[frontId]}>
                <Text variant="metadata">{t('alreadyAdded')}</Text>
              </SettingsRow>
            ) : (
              <SettingsCheckRow
                key={frontId}
                role="radio"
                label={FRONT_NAMES[frontId]}
                isChecked={frontId === selectedFrontId}
                onPress={() => onSelect(frontId)}
              />
            ),
          )}
        </SettingsGroup>
        {children}
      </ScrollPage>
    </>
  );
}
