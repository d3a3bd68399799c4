import { ExtensionStorage } from '@bacons/apple-targets';
import { readConstants } from '@test/prebuild/swiftSource';
import { buildSnapshot } from '@test/widgetTrees';

import { updateIosWidgets } from './iosWidgets';

jest.mock('@bacons/apple-targets');
jest.mock('expo-constants', () => ({ expoConfig: { extra: { appGroup: 'group.example' } } }));

beforeEach(() => jest.clearAllMocks());

test('writes the snapshot to the App Group as one string, under the key that Swift reads', async () => {
  const snapshot = buildSnapshot({});
  const storageKey = JSON.parse(readConstants('WidgetSnapshot').storageKey!);

  await updateIosWidgets(snapshot);

  expect(ExtensionStorage).toHaveBeenCalledWith('group.example');
  expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith(storageKey, JSON.stringify(snapshot));
});

test('reloads every widget', async () => {
  await updateIosWidgets(buildSnapshot({}));

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith();
});
