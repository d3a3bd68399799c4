import { type BufferGeometry, MathUtils, Vector2, Vector3, Vector4 } from 'three';

import { GeometryBuilder, QUAD_CORNERS } from '../rendering/GeometryBuilder';
import { createMaterial, createMesh, replaceGeometry, type ShaderMesh } from '../rendering/meshes';
import type { SharedUniforms } from '../rendering/uniforms';
import { COMPLETED_TIME_MS } from '../SceneState';
import fragmentShader from '../shaders/symbol.frag?raw';
import vertexShader from '../shaders/symbol.vert?raw';
import type { SymbolAtlas } from './SymbolAtlas';
import { hasSymbolEntered, type MapSymbol } from './SymbolLayout';

interface Fade {
  symbol: MapSymbol;
  startOpacity: number;
  endOpacity: number;
}

/** Entrance times before and after every time that an event can have. */
const PAST_TIME_MS = -COMPLETED_TIME_MS;
const FUTURE_TIME_MS = 2 * COMPLETED_TIME_MS;
const FADE_DURATION_MS = 220;
/** Spreads the rasterizing of a screen of labels over several frames. */
const MAX_NEW_IMAGES_PER_FRAME = 8;

/** Draws all markers and labels in one call, and fades each in and out as layouts change. */
export class SymbolLayer {
  readonly mesh: ShaderMesh;
  private readonly uFadeProgress = { value: 1 };
  private readonly uPixelSnapping = { value: 1 };
  private pendingSymbols: MapSymbol[] | null = null;
  private fades = new Map<string, Fade>();
  private fadeStartMs = -Infinity;
  private drawnFocusTimeMs = COMPLETED_TIME_MS;

  constructor(
    private readonly uniforms: SharedUniforms,
    private readonly atlas: SymbolAtlas,
  ) {
    const { uFadeProgress, uPixelSnapping } = this;
    this.mesh = createMesh(
      createMaterial(uniforms, {
        vertexShader,
        fragmentShader,
        uniforms: { uAtlas: { value: atlas.texture }, uFadeProgress, uPixelSnapping },
      }),
    );
  }

  get isAnimating(): boolean {
    return this.uFadeProgress.value < 1 || this.pendingSymbols !== null;
  }

  setSymbols(symbols: MapSymbol[]): void {
    this.pendingSymbols = symbols;
  }

  advanceAnimation(nowMs: number, isCameraMoving: boolean): void {
    if (this.pendingSymbols) {
      const readySymbols = this.limitNewImages(this.pendingSymbols);
      if (readySymbols.length === this.pendingSymbols.length) this.pendingSymbols = null;
      this.startFades(readySymbols, nowMs);
    }
    this.uFadeProgress.value = this.getFadeProgress(nowMs);
    this.uPixelSnapping.value = isCameraMoving ? 0 : 1;
    this.drawnFocusTimeMs = this.uniforms.uFocusTimeMs.value;
  }

  private limitNewImages(symbols: MapSymbol[]): MapSymbol[] {
    let newImageCount = 0;
    return symbols.filter((symbol) => {
      const isNew = !this.atlas.hasImage(symbol.image) && !this.fades.has(getSymbolKey(symbol));
      return !isNew || ++newImageCount <= MAX_NEW_IMAGES_PER_FRAME;
    });
  }

  private startFades(symbols: MapSymbol[], nowMs: number): void {
    const fades = this.createFadeOuts(nowMs);
    for (const symbol of symbols) {
      const key = getSymbolKey(symbol);
      const startOpacity = fades.get(key)?.startOpacity ?? 0;
      fades.set(key, { symbol, startOpacity, endOpacity: symbol.opacity ?? 1 });
    }
    const fadeList = [...fades.values()];
    const isChanging = fadeList.some((fade) => fade.startOpacity !== fade.endOpacity);
    this.fades = fades;
    this.fadeStartMs = isChanging ? nowMs : -Infinity;

    const isAtlasFull = fadeList.some(({ symbol }) => !this.atlas.getEntry(symbol.image));
    if (isAtlasFull) this.atlas.clearEntries();
    replaceGeometry(this.mesh, buildSymbolGeometry(fadeList, this.atlas));
  }

  private getFadeProgress(nowMs: number): number {
    return Math.min(1, (nowMs - this.fadeStartMs) / FADE_DURATION_MS);
  }

  /** Returns a fade to transparent for each symbol that is on the screen. */
  private createFadeOuts(nowMs: number): Map<string, Fade> {
    const progress = this.getFadeProgress(nowMs);
    const fades = new Map<string, Fade>();
    for (const [key, { symbol, startOpacity, endOpacity }] of this.fades) {
      const opacity = MathUtils.clamp(endOpacity, startOpacity - progress, startOpacity + progress);
      if (opacity === 0) continue;
      // The focus may have moved to another event, whose time must not animate this symbol.
      const hasEntered = hasSymbolEntered(symbol, this.drawnFocusTimeMs);
      const entranceTimeMs = hasEntered ? PAST_TIME_MS : FUTURE_TIME_MS;
      fades.set(key, {
        symbol: { ...symbol, entranceTimeMs },
        startOpacity: opacity,
        endOpacity: 0,
      });
    }
    return fades;
  }
}

/** The position is rounded because tiles of different zooms quantize one place differently. */
function getSymbolKey({ image, position: { x, y, z }, offset }: MapSymbol): string {
  const coordinates = [x * 2000, y * 2000, z * 2000, offset?.x ?? 0, offset?.y ?? 0];
  return `${image.key}@${coordinates.map(Math.round).join()}`;
}

function buildSymbolGeometry(fades: Fade[], atlas: SymbolAtlas): BufferGeometry {
  const builder = new GeometryBuilder();
  for (const { symbol, startOpacity, endOpacity } of fades) {
    const entry = atlas.getEntry(symbol.image);
    if (!entry) continue;
    const { size, uvBounds } = entry;
    const { offset = { x: 0, y: 0 }, entranceTimeMs = PAST_TIME_MS } = symbol;
    const position = new Vector3().copy(symbol.position);
    const transition = new Vector3(startOpacity, endOpacity, entranceTimeMs);
    builder.addStrip(
      QUAD_CORNERS.map(({ x, y }) => ({
        position,
        transition,
        offsets: new Vector4(offset.x, offset.y, (x * size.x) / 2, (y * size.y) / 2),
        uv: new Vector2(x < 0 ? uvBounds.x : uvBounds.z, y < 0 ? uvBounds.y : uvBounds.w),
      })),
    );
  }
  return builder.buildGeometry();
}
