import { buildEvent } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchApp, openTab, pressControl } from '@test/launchApp';
import { screen } from '@testing-library/react-native';

test('"Clear" removes the cached days', async () => {
  const device = await createFakeDevice({ events: [buildEvent()] });
  await launchApp(device);
  await screen.findByLabelText('Play');
  await openTab('Settings');

  await pressControl('Clear');

  expect(await screen.findByText('None saved')).toBeOnTheScreen();
  expect(device.storage.items.has('days/2024-01-15')).toBe(false);
});
