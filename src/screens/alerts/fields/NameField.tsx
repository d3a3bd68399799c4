import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type AlertDraft, getDefaultRuleName, MAX_NAME_LENGTH } from '@/models/alerts/alertRule';

import { FieldError } from './FieldError';

export function NameField(): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'editor' });
  const { field, fieldState } = useController<AlertDraft, 'name'>({ name: 'name' });
  const fronts = useWatch<AlertDraft, 'fronts'>({ name: 'fronts' });
  return (
    <View>
      <SettingsGroup>
        <View style={styles.row}>
          <Text weight="medium">{t('name')}</Text>
          <TextField
            label={t('name')}
            placeholder={fronts.length > 0 ? getDefaultRuleName(fronts) : t('namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            enterKeyHint="done"
            style={styles.input}
          />
        </View>
      </SettingsGroup>
      {fieldState.invalid && (
        <FieldError
          message={t('nameTooLong', {
            maxLength: MAX_NAME_LENGTH,
            length: field.value.trim().length,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 2,
  },
  input: { textAlign: 'right' },
});
