import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { ValueButton } from '@/components/ui/ValueButton';
import type { TimeFieldProps } from '@/hooks/useServices';

import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './pickerTime';

export function AndroidTimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: PICKER_TIME_ZONE,
      value: parsePickerTime(value),
      onValueChange: (_, date) => onChange(formatPickerTime(date)),
    });
  }
  return <ValueButton label={label} value={value} onPress={openDialog} />;
}
