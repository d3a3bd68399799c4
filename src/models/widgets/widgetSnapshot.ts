import { FRONT_NAMES } from '@/constants/vocabulary';

import { type Feed, FRONT_IDS, type FrontId } from '../api';
import { buildFeedLink, REPLAY_LINK_PREFIX, WIDGET_SETTINGS_LINK } from '../links';
import type { WidgetBinding, WidgetConfig } from './widgetConfig';
import { getWidgetOutline, type WidgetOutline } from './widgetOutline';

/** Raise it together with WidgetSnapshot.supportedVersion in Swift when a field changes meaning. */
const SNAPSHOT_VERSION = 1;

/** The front that the iOS widget gallery shows before the user has configured one. */
const GALLERY_FRONT_ID: FrontId = 'ukraine';

interface FeedResponse {
  body: Feed;
  fetchedAtMs: number;
}

export interface WidgetFront {
  id: FrontId;
  name: string;
  link: string;
  /** Null before the first sync, and for a front that no map widget can show. */
  outline: WidgetOutline | null;
}

/** Everything that the widgets of both platforms draw from. */
export interface WidgetSnapshot {
  version: number;
  feedUrl: string;
  links: { feed: string; replayPrefix: string; settings: string };
  /** Null before the first sync. */
  response: FeedResponse | null;
  fronts: WidgetFront[];
  configs: WidgetConfig[];
  bindings: WidgetBinding[];
}

interface SnapshotInput extends Pick<WidgetSnapshot, 'response' | 'configs' | 'bindings'> {
  apiBaseUrl: string;
}

export function buildWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const { apiBaseUrl, response, configs, bindings } = input;
  return {
    version: SNAPSHOT_VERSION,
    feedUrl: `${apiBaseUrl}/feed`,
    links: {
      feed: buildFeedLink(),
      replayPrefix: REPLAY_LINK_PREFIX,
      settings: WIDGET_SETTINGS_LINK,
    },
    response,
    fronts: FRONT_IDS.map((id) => buildWidgetFront(id, input)),
    configs,
    bindings,
  };
}

function buildWidgetFront(id: FrontId, { response, configs }: SnapshotInput): WidgetFront {
  const bbox = response?.body.fronts.find((front) => front.id === id)?.bbox;
  const isShown = id === GALLERY_FRONT_ID || configs.some(({ frontId }) => frontId === id);
  const outline = bbox && isShown ? getWidgetOutline(bbox) : null;
  return { id, name: FRONT_NAMES[id], link: buildFeedLink(id), outline };
}

/** Returns undefined when configId is undefined or names a deleted configuration. */
export function findConfiguredFront(
  { configs, fronts }: WidgetSnapshot,
  configId: string | undefined,
): WidgetFront | undefined {
  const config = configs.find(({ id }) => id === configId);
  return fronts.find(({ id }) => id === config?.frontId);
}
