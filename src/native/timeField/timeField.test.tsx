import '@/locales/i18n';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { PHONE_METRICS } from '@test/launchApp';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AndroidTimeField } from './AndroidTimeField';
import { IosTimeField } from './IosTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2000-01-01T06:45:00Z');
const PICKER_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

test('the Android dialog reports the picked time as HH:MM', async () => {
  const onChange = jest.fn();
  await render(<AndroidTimeField label="From" value="22:00" onChange={onChange} />);
  await fireEvent.press(screen.getByText('22:00'));

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(PICKER_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith('06:45');
});

test('the iOS sheet reports the picked time as HH:MM', async () => {
  const onChange = jest.fn();
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <IosTimeField label="From" value="22:00" onChange={onChange} />
    </SafeAreaProvider>,
  );
  await fireEvent.press(screen.getByText('22:00'));

  await fireEvent(
    await screen.findByTestId('time-picker'),
    'valueChange',
    PICKER_EVENT,
    PICKED_DATE,
  );

  expect(onChange).toHaveBeenCalledWith('06:45');
});
