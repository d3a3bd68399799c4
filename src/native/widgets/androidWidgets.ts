import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/models/widgets/widgetSnapshot';
import { systemClock } from '@/services/systemClock';
import { ANDROID_WIDGET_NAMES, buildAndroidWidget } from '@/widgets/buildAndroidWidget';

/** Updates by id, because requestWidgetUpdate resolves before it has rendered. */
export async function updateAndroidWidgets(snapshot: WidgetSnapshot): Promise<void> {
  for (const widgetName of ANDROID_WIDGET_NAMES) {
    for (const { widgetId } of await getWidgetInfo(widgetName)) {
      await requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widgetInfo) => buildAndroidWidget(widgetInfo, snapshot, systemClock),
      });
    }
  }
}
