import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { WidgetConfigurationRoot } from '@/screens/widgets/WidgetConfigurationRoot';
import type { Services } from '@/services/createServices';
import { createWidgetTaskHandler } from '@/widgets/widgetTaskHandler';

/** Call this while the entry module loads: the launcher starts both without the app's own root. */
export function registerAndroidWidgets(services: Services): void {
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <SafeAreaProvider>
      <WidgetConfigurationRoot
        widgets={services.widgets}
        widgetId={widgetInfo.widgetId}
        setResult={setResult}
      />
    </SafeAreaProvider>
  ));
}
