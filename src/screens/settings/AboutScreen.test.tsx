import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchApp, openTab, pressControl } from '@test/launchApp';
import { screen } from '@testing-library/react-native';

import type { NativeViews } from '@/hooks/useServices';

async function openAbout(TileMap: NativeViews['TileMap']) {
  await launchApp(await createFakeDevice(), { TileMap });
  await openTab('Settings');
  await pressControl(/^About/);
  await screen.findByText('No data leaves the device except feed fetches.');
}

test('says that the app is not a warning system', async () => {
  await openAbout(null);

  expect(screen.getByText('Not a warning system')).toBeOnTheScreen();
});

test('discloses the billing event in a build with Mapbox', async () => {
  await openAbout(() => null);

  expect(screen.getByText(/sends Mapbox a billing event/)).toBeOnTheScreen();
});

test('does not mention Mapbox in a build without it', async () => {
  await openAbout(null);

  expect(screen.queryByText(/Mapbox/)).toBeNull();
});
