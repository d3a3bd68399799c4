import { buildFront } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';
import { launchOnTab, pressControl, syncDevice } from '@test/launchApp';
import { listTexts, renderWidget, TEST_WIDGET_ID } from '@test/widgetTrees';
import { screen, waitFor } from '@testing-library/react-native';

function listPlacedMapTexts(device: FakeDevice) {
  const [snapshot] = device.updateWidgets.mock.lastCall!;
  return listTexts(renderWidget('ConflictMap', snapshot));
}

test('check 12: adding and deleting a Sudan map updates the list and the placed widget', async () => {
  const device = await createFakeDevice({ fronts: [buildFront({ id: 'sudan' })] });
  await syncDevice(device);
  const { services } = await launchOnTab('Settings', device);
  await pressControl('Widgets');

  await pressControl('Add map widget');
  await pressControl('Sudan');
  expect(await screen.findByLabelText('Sudan, Edit')).toBeOnTheScreen();

  await services.widgets.bindWidget(TEST_WIDGET_ID, 'sudan');
  expect(listPlacedMapTexts(device)).toContain('Sudan');

  await pressControl('Sudan, Edit');
  await pressControl('Delete map widget');
  await screen.findByLabelText('Add map widget');
  expect(screen.queryByLabelText('Sudan, Edit')).toBeNull();
  await waitFor(() => expect(listPlacedMapTexts(device)).toEqual(['Choose a theater']));
});
