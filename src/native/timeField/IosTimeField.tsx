import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { sheetSurfaceStyle } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueButton } from '@/components/ui/ValueButton';
import { spacing } from '@/constants/theme';
import type { TimeFieldProps } from '@/hooks/useServices';

import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './pickerTime';

/** Shows the wheel in a plain modal, because the pan gesture of Sheet would take its drags. */
export function IosTimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation('alerts');
  const safeArea = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ValueButton label={label} value={value} onPress={() => setIsOpen(true)} />
      <Modal transparent animationType="slide" visible={isOpen} onRequestClose={closeSheet}>
        <Pressable accessible={false} onPress={closeSheet} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom: safeArea.bottom + spacing.page }]}>
          <Text variant="section" role="heading">
            {label}
          </Text>
          <DateTimePicker
            testID="time-picker"
            mode="time"
            display="spinner"
            themeVariant="dark"
            timeZoneName={PICKER_TIME_ZONE}
            value={parsePickerTime(value)}
            onValueChange={(_, date) => onChange(formatPickerTime(date))}
            style={styles.picker}
          />
          <Button label={t('editor.done')} onPress={closeSheet} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: { ...sheetSurfaceStyle, padding: spacing.page },
  picker: { alignSelf: 'center' },
});
