import { Camera, Scene, WebGLRenderer } from 'three';

import { mapColors } from '@/constants/theme';
import type { Size } from '@/models/map/viewport';

import { createAtmosphereMesh } from '../basemap/atmosphere';
import { BasemapLayer } from '../basemap/BasemapLayer';
import type { GlobeCamera } from '../camera/GlobeCamera';
import type { GlobeView } from '../camera/GlobeView';
import { EventLayer } from '../events/EventLayer';
import type { SceneFrame } from '../SceneState';
import { LayoutScheduler } from '../symbols/LayoutScheduler';
import { ProjectileLayer } from '../symbols/ProjectileLayer';
import { SymbolAtlas } from '../symbols/SymbolAtlas';
import { SymbolLayer } from '../symbols/SymbolLayer';
import type { SymbolLayout } from '../symbols/SymbolLayout';
import { clearTextWidths, EXTENDED_TEXT_PATTERN, loadFonts } from '../symbols/text';
import { watchContextLoss } from './contextLoss';
import { SharedUniforms } from './uniforms';

const MAX_PIXEL_RATIO = 3;

interface RendererOptions {
  /** Aborting it frees the worker and the WebGL context. */
  signal: AbortSignal;
  /** Called when the last frame is out of date. */
  onChange: () => void;
  onFailure: (reason: string) => void;
}

/** Owns the canvas and draws the layers. The constructor throws when WebGL 2 is unavailable. */
export class GlobeRenderer {
  layout: SymbolLayout | null = null;
  private readonly uniforms = new SharedUniforms();
  private readonly events = new EventLayer(this.uniforms);
  private readonly layoutScheduler = new LayoutScheduler();
  private readonly scene = new Scene();
  /** three.js requires a camera, but the shaders take their projection from the uniforms. */
  private readonly identityCamera = new Camera();
  private readonly basemap: BasemapLayer;
  private readonly renderer: WebGLRenderer;
  private readonly atlas: SymbolAtlas;
  private readonly symbols: SymbolLayer;
  private readonly projectile: ProjectileLayer;
  private drawnView: GlobeView | null = null;
  private areFontsLoaded = false;

  constructor(private readonly options: RendererOptions) {
    const { signal, onFailure } = options;
    // The basemap comes first, so that its worker loads while the context is created.
    this.basemap = new BasemapLayer(this.uniforms, options);
    this.renderer = new WebGLRenderer({ depth: false });
    this.atlas = new SymbolAtlas(this.renderer);
    this.symbols = new SymbolLayer(this.uniforms, this.atlas);
    this.projectile = new ProjectileLayer(this.uniforms, this.atlas);

    this.scene.matrixWorldAutoUpdate = false;
    this.scene.add(this.basemap.group, createAtmosphereMesh(this.uniforms));
    this.renderer.debug.checkShaderErrors = import.meta.env.DEV;
    this.renderer.sortObjects = false;
    this.renderer.setClearColor(mapColors.ocean);
    this.renderer.compile(this.scene, this.identityCamera);
    this.renderer.getContext().flush();

    watchContextLoss(this.canvas, { signal, onRestore: () => this.redrawSymbols(), onFailure });
    signal.addEventListener('abort', () => {
      this.renderer.dispose();
      this.renderer.forceContextLoss();
    });
  }

  get canvas(): HTMLCanvasElement {
    return this.renderer.domElement;
  }

  get canDraw(): boolean {
    return this.basemap.hasLand && !this.renderer.getContext().isContextLost();
  }

  /** Draws one frame, and returns whether a transition needs another. */
  drawFrame(frame: SceneFrame, camera: GlobeCamera, nowMs: number): boolean {
    const { view, destination } = camera;
    const isFirstFrame = this.drawnView === null;
    const hasViewChanged = view !== this.drawnView;
    this.resizeCanvas(view.viewport);
    this.drawnView = view;
    this.uniforms.setView(view);
    this.basemap.setView(view, destination);
    this.events.applyFrame(frame, nowMs);
    if (this.areFontsLoaded) this.updateLayout(frame, camera, nowMs);
    this.symbols.advanceAnimation(nowMs, hasViewChanged);
    this.projectile.applyFrame(frame);
    this.renderer.render(this.scene, this.identityCamera);
    if (isFirstFrame) void this.addEventLayers();
    return (
      hasViewChanged ||
      this.layoutScheduler.isPending ||
      this.events.isAnimating ||
      this.symbols.isAnimating
    );
  }

  /** The first frame waits for neither the shaders of these layers nor their fonts. */
  private async addEventLayers(): Promise<void> {
    const { signal, onChange } = this.options;
    this.scene.add(this.events.group, this.symbols.mesh, this.projectile.mesh);
    await loadFonts();
    this.areFontsLoaded = true;
    document.fonts.addEventListener('loadingdone', () => this.handleFontLoad(), { signal });
    onChange();
  }

  private updateLayout(frame: SceneFrame, camera: GlobeCamera, nowMs: number): void {
    const layout = this.layoutScheduler.updateLayout(frame, camera, this.basemap.labels, nowMs);
    if (!layout) return;
    this.layout = layout;
    this.symbols.setSymbols(layout.symbols);
  }

  private resizeCanvas({ width, height }: Size): void {
    const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
    const drawnSize = this.drawnView?.viewport;
    const hasSameRatio = pixelRatio === this.renderer.getPixelRatio();
    if (hasSameRatio && width === drawnSize?.width && height === drawnSize.height) return;
    this.renderer.setDrawingBufferSize(width, height, pixelRatio);
    this.uniforms.uPixelRatio.value = pixelRatio;
    if (!hasSameRatio) this.redrawSymbols();
  }

  private handleFontLoad(): void {
    clearTextWidths();
    this.atlas.removeEntries(EXTENDED_TEXT_PATTERN);
    this.requestLayout();
  }

  private redrawSymbols(): void {
    this.atlas.clearEntries();
    this.requestLayout();
  }

  private requestLayout(): void {
    this.layoutScheduler.invalidateLayout();
    this.options.onChange();
  }
}
