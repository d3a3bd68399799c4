import type { WidgetTaskHandler, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { MINUTE_MS } from '@/models/calendar';
import type { Services } from '@/services/createServices';

import { buildAndroidWidget } from './buildAndroidWidget';

/** A sync also checks the alert rules, so it keeps to the interval of background checks. */
const MIN_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the handler that Android runs, without any screen, for each event of a placed widget. */
export function createWidgetTaskHandler(services: Services): WidgetTaskHandler {
  const { widgets, clock, syncFeed, logWarning } = services;

  async function runTask(task: WidgetTaskHandlerProps): Promise<void> {
    if (task.widgetAction === 'WIDGET_DELETED') {
      await widgets.unbindWidget(task.widgetInfo.widgetId);
      return;
    }
    const snapshot = await widgets.loadSnapshot();
    task.renderWidget(buildAndroidWidget(task.widgetInfo, snapshot, clock));
    const cacheAgeMs = clock.getNowMs() - (snapshot.response?.fetchedAtMs ?? 0);
    // A successful sync redraws every widget.
    if (cacheAgeMs >= MIN_SYNC_INTERVAL_MS) await syncFeed();
  }

  // React Native keeps a rejected headless task running until its timeout.
  return (task) =>
    runTask(task).catch((error) =>
      logWarning(`Widget task ${task.widgetAction} failed: ${String(error)}`),
    );
}
