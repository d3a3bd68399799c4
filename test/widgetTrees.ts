import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import type { Feed } from '@/models/api';
import { buildWidgetSnapshot, type WidgetSnapshot } from '@/models/widgets/widgetSnapshot';
import { buildAndroidWidget } from '@/widgets/buildAndroidWidget';

import { buildFeed, buildFront } from './builders';
import { FakeClock, TEST_NOW_MS } from './fakes/FakeClock';

/** What the library sends to its Java renderer. */
export interface WidgetTree {
  type: string;
  props: {
    text?: string;
    svgString?: string;
    accessibilityLabel?: string;
    clickAction?: string;
    clickActionData?: { uri: string };
  };
  children: WidgetTree[];
}

// The package's entry point does not export the function that it renders with.
export const { buildWidgetTree } = jest.requireActual<{
  buildWidgetTree: (element: ReactElement) => WidgetTree;
}>('react-native-android-widget/lib/commonjs/api/build-widget-tree');

export const TEST_WIDGET_ID = 7;

export function buildWidgetInfo(
  widgetName: string,
  size = { width: 338, height: 166 },
): WidgetInfo {
  const screenInfo = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };
  return { widgetName, widgetId: TEST_WIDGET_ID, screenInfo, ...size };
}

/** Returns a snapshot that binds TEST_WIDGET_ID to the Red Sea. Null is a feed that never synced. */
export function buildSnapshot(feed: Partial<Feed> | null, fetchedAtMs = TEST_NOW_MS) {
  return buildWidgetSnapshot({
    apiBaseUrl: 'https://groundtrack.example.org',
    response: feed && { body: buildFeed({ fronts: [buildFront()], ...feed }), fetchedAtMs },
    configs: [
      { id: 'config-1', kind: 'map', frontId: 'red_sea', createdAt: '2024-01-01T00:00:00Z' },
    ],
    bindings: [{ widgetId: TEST_WIDGET_ID, configId: 'config-1' }],
  });
}

export function renderWidget(
  widgetName: string,
  snapshot: WidgetSnapshot,
  options: { clock?: FakeClock; size?: { width: number; height: number } } = {},
) {
  const widgetInfo = buildWidgetInfo(widgetName, options.size);
  return buildWidgetTree(
    buildAndroidWidget(widgetInfo, snapshot, options.clock ?? new FakeClock()),
  );
}

export function listNodes(tree: WidgetTree): WidgetTree[] {
  return [tree, ...tree.children.flatMap(listNodes)];
}

export function listTexts(tree: WidgetTree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

export function listLinks(tree: WidgetTree) {
  return listNodes(tree)
    .filter(({ props }) => props.clickAction === 'OPEN_URI')
    .flatMap(({ props }) => props.clickActionData?.uri ?? []);
}
