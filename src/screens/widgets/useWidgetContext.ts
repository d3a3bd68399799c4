import { useStore } from 'zustand';

import { useNowMs } from '@/hooks/useNowMs';
import { useServices } from '@/hooks/useServices';
import type { WidgetConfig } from '@/models/widgets/widgetConfig';
import { buildWidgetSnapshot } from '@/models/widgets/widgetSnapshot';
import type { WidgetContext } from '@/widgets/widgetContent';

/** Returns what placed widgets would draw from now, following the cached feed and the clock. */
export function useWidgetContext(configs: WidgetConfig[]): WidgetContext {
  const { config, clock, feed } = useServices();
  const response = useStore(feed.store, (state) => state.response);
  const nowMs = useNowMs();
  const { apiBaseUrl } = config;
  const snapshot = buildWidgetSnapshot({ apiBaseUrl, response, configs, bindings: [] });
  return { snapshot, nowMs, timeZone: clock.getTimeZone() };
}
