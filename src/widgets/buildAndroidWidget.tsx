import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import { buildWidgetTheaterLink } from '@/models/links';
import { findConfiguredFront, type WidgetSnapshot } from '@/models/widgets/widgetSnapshot';
import type { Clock } from '@/services/deviceServices';

import { FeedWidget } from './FeedWidget';
import { MapPlaceholder, MapWidget } from './MapWidget';
import { TickerWidget } from './TickerWidget';

/** The receivers that plugins/withWidgets.ts declares. */
export const ANDROID_WIDGET_NAMES = ['ConflictMap', 'EventFeed', 'Ticker'] as const;

/**
 * Returns the tree of one placed widget. The library calls each component in it as a plain
 * function, so none may use a hook or return a fragment or null.
 */
export function buildAndroidWidget(
  { widgetName, widgetId, width, height }: WidgetInfo,
  snapshot: WidgetSnapshot,
  clock: Clock,
): ReactElement {
  const context = { snapshot, nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
  if (widgetName === 'EventFeed') return <FeedWidget context={context} height={height} />;
  if (widgetName === 'Ticker') return <TickerWidget context={context} />;
  const binding = snapshot.bindings.find((candidate) => candidate.widgetId === widgetId);
  const front = findConfiguredFront(snapshot, binding?.configId);
  if (!front) return <MapPlaceholder link={buildWidgetTheaterLink(widgetId)} />;
  return <MapWidget context={context} front={front} size={{ width, height }} />;
}
