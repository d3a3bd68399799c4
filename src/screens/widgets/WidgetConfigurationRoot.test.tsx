import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { PHONE_METRICS, pressControl } from '@test/launchApp';
import { render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createServices } from '@/services/createServices';

import { WidgetConfigurationRoot } from './WidgetConfigurationRoot';

async function openConfiguration() {
  const device = await createFakeDevice();
  const { widgets } = createServices(device);
  const setResult = jest.fn();
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <WidgetConfigurationRoot widgets={widgets} widgetId={7} setResult={setResult} />
    </SafeAreaProvider>,
  );
  return { device, setResult };
}

test('publishes the binding of the chosen theater and accepts the widget', async () => {
  const { device, setResult } = await openConfiguration();

  await pressControl('Sudan');

  await waitFor(() => expect(setResult).toHaveBeenCalledWith('ok'));
  expect(device.updateWidgets.mock.lastCall).toMatchObject([
    { bindings: [{ widgetId: 7 }], configs: [{ frontId: 'sudan' }] },
  ]);
});

test('cancels the placement on Back', async () => {
  const { setResult } = await openConfiguration();

  await pressControl('Back');

  expect(setResult).toHaveBeenCalledWith('cancel');
});

test('stays open when the choice cannot be stored', async () => {
  const { device, setResult } = await openConfiguration();
  device.storage.failsToWrite = true;

  await pressControl('Sudan');

  expect(await screen.findByText(/^Couldn’t save this change/)).toBeOnTheScreen();
  expect(setResult).not.toHaveBeenCalled();
});
