import { LRUCache } from 'lru-cache';

import type { TileId } from '@/constants/basemap';
import { getTileKey } from '@/models/map/tileGrid';

import type { TileData, TileResponse } from './tileData';
import type { Tile } from './TileFactory';
import { ROOT_TILE } from './tileHierarchy';

/** The budget for tiles that are out of view. The GPU holds a second copy of each. */
const MAX_CACHED_BYTE_COUNT = 7_000_000;
const MAX_PENDING_COUNT = 6;
const RETRY_DELAY_MS = 5000;

interface TileStoreOptions {
  createTile: (tileId: TileId, data: TileData) => Tile;
  onLoad: () => void;
  onFailure: (reason: string) => void;
}

/** Loads tiles in a worker, keeps the required ones, and caches the others up to a budget. */
export class TileStore {
  private readonly worker = new Worker(new URL('./tileWorker.ts', import.meta.url), {
    type: 'module',
  });
  private requiredIds = new Map<string, TileId>();
  private readonly requiredTiles = new Map<string, Tile>();
  private readonly cachedTiles = new LRUCache<string, Tile>({
    maxSize: MAX_CACHED_BYTE_COUNT,
    sizeCalculation: (tile) => tile.byteCount,
    dispose(tile, _key, reason) {
      if (reason === 'evict') tile.dispose();
    },
  });
  private readonly pendingKeys = new Set<string>();
  private readonly retryTimers = new Map<string, number>();

  constructor(private readonly options: TileStoreOptions) {
    this.worker.addEventListener('message', ({ data }) => this.handleResponse(data));
    this.worker.addEventListener('error', () => options.onFailure('The tile worker did not start'));
    this.setRequiredTiles([]);
  }

  getTile(tileId: TileId): Tile | undefined {
    const key = getTileKey(tileId);
    return this.requiredTiles.get(key) ?? this.cachedTiles.peek(key);
  }

  /** Loads the missing tiles of tileIds, in order. The root tile is always required. */
  setRequiredTiles(tileIds: TileId[]): void {
    this.requiredIds = new Map([ROOT_TILE, ...tileIds].map((id) => [getTileKey(id), id]));
    for (const key of this.requiredIds.keys()) {
      const tile = this.cachedTiles.peek(key);
      if (!tile) continue;
      this.cachedTiles.delete(key);
      this.requiredTiles.set(key, tile);
    }
    for (const [key, tile] of this.requiredTiles) {
      if (this.requiredIds.has(key)) continue;
      this.requiredTiles.delete(key);
      this.cachedTiles.set(key, tile);
    }
    this.requestMissingTiles();
  }

  dispose(): void {
    this.worker.terminate();
    this.retryTimers.forEach((timer) => clearTimeout(timer));
  }

  private requestMissingTiles(): void {
    for (const [key, tileId] of this.requiredIds) {
      if (this.pendingKeys.size >= MAX_PENDING_COUNT) return;
      if (this.requiredTiles.has(key) || this.pendingKeys.has(key)) continue;
      if (this.retryTimers.has(key)) continue;
      this.pendingKeys.add(key);
      this.worker.postMessage(tileId);
    }
  }

  private handleResponse(response: TileResponse): void {
    const key = getTileKey(response.tileId);
    this.pendingKeys.delete(key);
    if ('error' in response) {
      this.scheduleRetry(key);
      if (response.tileId.z === 0) {
        this.options.onFailure(`The basemap did not load: ${response.error}`);
      }
    } else {
      const tiles = this.requiredIds.has(key) ? this.requiredTiles : this.cachedTiles;
      tiles.set(key, this.options.createTile(response.tileId, response.data));
      this.options.onLoad();
    }
    this.requestMissingTiles();
  }

  private scheduleRetry(key: string): void {
    const timer = window.setTimeout(() => {
      this.retryTimers.delete(key);
      this.requestMissingTiles();
    }, RETRY_DELAY_MS);
    this.retryTimers.set(key, timer);
  }
}
