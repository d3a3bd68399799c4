import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { FRONT_NAMES } from '@/constants/vocabulary';
import type { AlertDraft } from '@/models/alerts/alertRule';
import { FRONT_IDS } from '@/models/api';

import { FieldError } from './FieldError';
import { toggleOption } from './toggleOption';

export function FrontsField(): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'editor' });
  const { field, fieldState } = useController<AlertDraft, 'fronts'>({ name: 'fronts' });
  return (
    <View>
      <Text variant="metadata" weight="medium" role="heading" style={styles.title}>
        {t('fronts')}
      </Text>
      <View style={styles.chips}>
        {FRONT_IDS.map((frontId) => (
          <ToggleChip
            key={frontId}
            role="checkbox"
            label={FRONT_NAMES[frontId]}
            isChecked={field.value.includes(frontId)}
            onPress={() => field.onChange(toggleOption(field.value, frontId))}
          />
        ))}
      </View>
      {fieldState.invalid && <FieldError message={t('frontsRequired')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 14, paddingBottom: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
