import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import * as z from 'zod';

import type { WidgetSnapshot } from '@/models/widgets/widgetSnapshot';

/** WidgetSnapshot.storageKey in Swift. */
const SNAPSHOT_STORAGE_KEY = 'widgetSnapshot';

const extraSchema = z.object({ appGroup: z.string() });

export async function updateIosWidgets(snapshot: WidgetSnapshot): Promise<void> {
  const { appGroup } = extraSchema.parse(Constants.expoConfig?.extra);
  new ExtensionStorage(appGroup).set(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
  // Every sync changes the "as of" time. A reload from the foreground costs no WidgetKit budget.
  ExtensionStorage.reloadWidget();
}
