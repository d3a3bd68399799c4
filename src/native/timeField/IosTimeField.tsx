import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueButton } from '@/components/ui/ValueButton';
import { spacing } from '@/constants/theme';
import type { TimeFieldProps } from '@/hooks/useServices';

import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './pickerTime';

export function IosTimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation('alerts');
  const [isOpen, setIsOpen] = useState(false);

  function renderPicker(clockTime: string): ReactNode {
    return (
      <View style={styles.sheet}>
        <Text variant="section" role="heading">
          {label}
        </Text>
        <DateTimePicker
          testID="time-picker"
          mode="time"
          display="spinner"
          themeVariant="dark"
          timeZoneName={PICKER_TIME_ZONE}
          value={parsePickerTime(clockTime)}
          onValueChange={(_, date) => onChange(formatPickerTime(date))}
          style={styles.picker}
        />
        <Button label={t('editor.done')} onPress={() => setIsOpen(false)} />
      </View>
    );
  }

  return (
    <>
      <ValueButton label={label} value={value} onPress={() => setIsOpen(true)} />
      <Sheet
        content={isOpen ? value : null}
        renderContent={renderPicker}
        isDraggable={false}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: spacing.page },
  picker: { alignSelf: 'center' },
});
