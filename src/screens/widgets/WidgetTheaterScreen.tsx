import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePersistedState } from '@/hooks/usePersistedState';
import { useServices } from '@/hooks/useServices';
import type { FrontId } from '@/models/api';

import type { ScreenProps } from '../screenProps';
import { TheaterPicker } from './TheaterPicker';
import { useWidgetChange } from './useWidgetChange';

/** Adds a configuration, or with configId changes or deletes that one. */
export function WidgetTheaterScreen({
  navigation,
  route,
}: ScreenProps<'WidgetTheater'>): ReactNode {
  const { t } = useTranslation('widgets');
  const { widgets, confirmAction } = useServices();
  const { configId } = route.params;
  const { state: configs } = usePersistedState(widgets.configs);
  const { hasFailed, submitChange } = useWidgetChange(navigation.goBack);

  function saveFront(frontId: FrontId): void {
    submitChange(() =>
      configId ? widgets.setConfigFront(configId, frontId) : widgets.addConfig(frontId),
    );
  }

  async function deleteConfig(id: string): Promise<void> {
    const isConfirmed = await confirmAction(t('confirmDelete', { returnObjects: true }));
    if (isConfirmed) submitChange(() => widgets.deleteConfig(id));
  }

  return (
    <TheaterPicker
      selectedFrontId={configs.find(({ id }) => id === configId)?.frontId}
      unavailableFrontIds={configs
        .filter(({ id }) => id !== configId)
        .map(({ frontId }) => frontId)}
      hasFailed={hasFailed}
      onSelect={saveFront}
      onBack={navigation.goBack}
    >
      {configId !== undefined && (
        <Button variant="destructive" label={t('delete')} onPress={() => deleteConfig(configId)} />
      )}
    </TheaterPicker>
  );
}
