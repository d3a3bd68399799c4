import { Group } from 'three';

import { BASEMAP_MAX_ZOOM, type TileId } from '@/constants/basemap';

import type { GlobeView } from '../camera/GlobeView';
import { createMesh } from '../rendering/meshes';
import type { SharedUniforms } from '../rendering/uniforms';
import type { MapLabel } from './tileData';
import { type Tile, TileFactory } from './TileFactory';
import { getAncestorTile, isDescendantTile, ROOT_TILE } from './tileHierarchy';
import { selectTiles } from './tileSelection';
import { TileStore } from './TileStore';

interface BasemapOptions {
  signal: AbortSignal;
  onChange: () => void;
  onFailure: (reason: string) => void;
}

/** Draws the best loaded tiles for a view, and loads the missing ones. */
export class BasemapLayer {
  readonly group = new Group();
  /** The labels of the drawn tiles, sorted by rank. */
  labels: MapLabel[] = [];
  private drawnTiles: Tile[] = [];
  private readonly factory: TileFactory;
  private readonly store: TileStore;
  private readonly selections = new WeakMap<GlobeView, TileId[]>();
  /** The tiles selected for the last view and its destination. Cleared when a tile loads. */
  private appliedIds: TileId[] = [];

  constructor(sharedUniforms: SharedUniforms, { signal, onChange, onFailure }: BasemapOptions) {
    this.factory = new TileFactory(sharedUniforms);
    this.store = new TileStore({
      createTile: (tileId, data) => this.factory.createTile(tileId, data),
      onLoad: () => {
        this.appliedIds = [];
        onChange();
      },
      onFailure,
    });
    signal.addEventListener('abort', () => this.store.dispose());
    // Empty meshes let the renderer compile both shaders while the root tile loads.
    this.group.add(createMesh(this.factory.fillMaterial), createMesh(this.factory.lineMaterial));
  }

  get hasLand(): boolean {
    return this.store.getTile(ROOT_TILE) !== undefined;
  }

  /** destination is where the camera is flying to. Its tiles load first. */
  setView(view: GlobeView, destination: GlobeView): void {
    this.factory.setZoom(view.zoom);
    const viewIds = this.getSelection(view);
    const destinationIds = this.getSelection(destination);
    const selectedIds = [...viewIds, ...destinationIds];
    if (hasSameItems(selectedIds, this.appliedIds)) return;
    this.appliedIds = selectedIds;

    const tiles = [...new Set(viewIds.flatMap((tileId) => this.findCoveringTiles(tileId)))];
    // A view that a flight only passes through is on screen too briefly to need full detail.
    const transitIds = (view === destination ? [] : viewIds)
      .filter((tileId) => !this.store.getTile(tileId))
      .map((tileId) => getAncestorTile(tileId, Math.max(1, tileId.z - 1)));
    this.store.setRequiredTiles([...tiles.map(({ id }) => id), ...destinationIds, ...transitIds]);
    if (!hasSameItems(tiles, this.drawnTiles)) this.setDrawnTiles(tiles);
  }

  private getSelection(view: GlobeView): TileId[] {
    const tileIds = this.selections.get(view) ?? selectTiles(view);
    this.selections.set(view, tileIds);
    return tileIds;
  }

  /** Until a tile loads, its nearest ancestor and its descendants on screen take its place. */
  private findCoveringTiles(tileId: TileId): Tile[] {
    const tile = this.store.getTile(tileId);
    if (tile) return [tile];
    const descendants = this.drawnTiles.filter(({ id }) => isDescendantTile(id, tileId));
    for (let zoom = tileId.z - 1; zoom >= 0; zoom--) {
      const ancestor = this.store.getTile(getAncestorTile(tileId, zoom));
      if (ancestor) return [ancestor, ...descendants];
    }
    return descendants;
  }

  private setDrawnTiles(tiles: Tile[]): void {
    this.drawnTiles = tiles;
    this.labels = tiles.flatMap((tile) => tile.labels).sort((a, b) => a.rank - b.rank);
    this.group.clear();
    for (let zoom = 0; zoom <= BASEMAP_MAX_ZOOM; zoom++) {
      const zoomTiles = tiles.filter(({ id }) => id.z === zoom);
      zoomTiles.forEach((tile) => this.group.add(tile.fillMesh));
      zoomTiles.forEach((tile) => this.group.add(tile.lineMesh));
    }
  }
}

function hasSameItems<Item>(items: Item[], otherItems: Item[]): boolean {
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}
