import { buildEvent, buildFront } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { getTimeHoursAgo } from '@test/fakes/FakeClock';
import { launchApp, launchOnTab, openLink, pressControl, syncDevice } from '@test/launchApp';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FRONT_IDS, type FrontId } from '@/models/api';
import { buildWidgetTheaterLink } from '@/models/links';

async function openWidgets(configuredFrontIds: FrontId[]) {
  const device = await createFakeDevice({
    events: [buildEvent({ title: 'Ship hit', occurredAt: getTimeHoursAgo(3) })],
    fronts: FRONT_IDS.map((id) => buildFront({ id })),
  });
  const { widgets } = await syncDevice(device);
  for (const frontId of configuredFrontIds) await widgets.addConfig(frontId);
  await launchOnTab('Settings', device);
  await pressControl('Widgets');
  await screen.findByText('Conflict map');
  return device;
}

test('previews the placeholder while no map is configured', async () => {
  await openWidgets([]);

  expect(screen.getByRole('img', { name: 'Choose a theater' })).toBeOnTheScreen();
});

test('previews a configured map from the cached feed', async () => {
  await openWidgets(['red_sea']);

  expect(screen.getByLabelText(/^Red Sea, 1 reported event/)).toBeOnTheScreen();
});

test('previews the newest event in the feed and in the ticker', async () => {
  await openWidgets([]);

  expect(screen.getAllByText('Ship hit')).toHaveLength(2);
});

test('explains how to add a widget on this platform', async () => {
  await openWidgets([]);

  const expected = Platform.OS === 'ios' ? 'Lock Screen ticker' : 'Map, feed and ticker';
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('changes the theater of a map', async () => {
  await openWidgets(['sudan']);

  await pressControl('Sudan, Edit');
  await pressControl('Sahel');

  expect(await screen.findByLabelText('Sahel, Edit')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sudan, Edit')).toBeNull();
});

test('does not offer a theater that already has a map', async () => {
  await openWidgets(['sudan']);

  await pressControl('Add map widget');

  expect(await screen.findAllByRole('radio')).toHaveLength(6);
  expect(screen.queryByRole('radio', { name: 'Sudan' })).toBeNull();
});

test('hides the add button once every theater has a map', async () => {
  await openWidgets([...FRONT_IDS]);

  expect(screen.queryByLabelText('Add map widget')).toBeNull();
});

test('keeps a map whose deletion is cancelled', async () => {
  const device = await openWidgets(['sudan']);
  device.confirmAction.mockResolvedValue(false);

  await pressControl('Sudan, Edit');
  await pressControl('Delete map widget');
  await pressControl('Back');

  expect(await screen.findByLabelText('Sudan, Edit')).toBeOnTheScreen();
});

test('reports a failed save and accepts a retry', async () => {
  const device = await openWidgets([]);
  await pressControl('Add map widget');
  device.storage.failsToWrite = true;
  await pressControl('Sudan');
  await screen.findByText(/^Couldn’t save this change/);

  device.storage.failsToWrite = false;
  await pressControl('Sudan');

  expect(await screen.findByLabelText('Sudan, Edit')).toBeOnTheScreen();
});

test('reports unreadable storage instead of an empty list', async () => {
  const device = await createFakeDevice();
  device.storage.failsToRead = true;
  await launchOnTab('Settings', device);

  await pressControl('Widgets');

  expect(await screen.findByText('Couldn’t read your widgets')).toBeOnTheScreen();
});

test('fills the previews when a failed first sync is retried', async () => {
  const device = await createFakeDevice({ events: [buildEvent({ title: 'Ship hit' })] });
  device.server.failure = 'serverError';
  await launchOnTab('Settings', device);
  await pressControl('Widgets');
  await screen.findByText('Couldn’t load the latest reports');

  device.server.failure = null;
  await pressControl('Try again');

  expect(await screen.findAllByText('Ship hit')).toHaveLength(2);
});

test('binds the Android widget whose placeholder was tapped', async () => {
  const { services } = await launchApp(await createFakeDevice());

  await openLink(buildWidgetTheaterLink(7));
  await pressControl('Myanmar');
  await screen.findByLabelText('Myanmar, Edit');

  const { bindings, configs } = await services.widgets.loadSnapshot();
  expect(bindings).toEqual([{ widgetId: 7, configId: configs[0]?.id }]);
});
