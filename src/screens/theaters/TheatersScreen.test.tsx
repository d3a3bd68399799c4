import { buildEvent, buildFront, buildSource, buildStrait } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchOnTab, pressControl } from '@test/launchApp';
import { screen } from '@testing-library/react-native';

test('tapping a front filters Feed to it', async () => {
  const events = [buildEvent(), buildEvent({ id: 'sudan', title: 'Shelling', theater: 'sudan' })];
  const device = await createFakeDevice({ events, fronts: [buildFront({ id: 'sudan' })] });
  await launchOnTab('Theaters', device);

  await pressControl(/^Sudan/);

  expect(await screen.findByTestId('event-row')).toHaveTextContent(/^Shelling/);
});

test('"Not updated since" replaces the trend of a stale front', async () => {
  const fronts = [buildFront({ trend: 'easing', staleSince: '2024-01-10T08:00:00Z' })];

  await launchOnTab('Theaters', await createFakeDevice({ fronts }));

  expect(await screen.findByText('Not updated since 10 Jan 2024')).toBeOnTheScreen();
  expect(screen.queryByText('easing')).toBeNull();
});

test('a strait shows its status and the date of its last change', async () => {
  const straits = [buildStrait({ status: 'closed', changedAt: '2024-01-10T06:00:00Z' })];

  await launchOnTab('Theaters', await createFakeDevice({ straits }));

  expect(await screen.findByLabelText('Strait of Hormuz, Closed')).toHaveTextContent(/10 Jan 2024/);
});

test('tapping a strait opens its note and sources', async () => {
  const straits = [buildStrait({ note: 'Convoys only.', sources: [buildSource()] })];
  await launchOnTab('Theaters', await createFakeDevice({ straits }));

  await pressControl(/^Strait of Hormuz/);

  expect(await screen.findByText('Convoys only.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open the report from Example News')).toBeOnTheScreen();
});
