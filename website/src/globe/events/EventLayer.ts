import { Group, Vector3 } from 'three';

import { createMaterial, createMesh, replaceGeometry, type ShaderMesh } from '../rendering/meshes';
import type { SharedUniforms } from '../rendering/uniforms';
import type { SceneFrame } from '../SceneState';
import altitudeFragmentShader from '../shaders/altitudeFill.frag?raw';
import altitudeVertexShader from '../shaders/altitudeFill.vert?raw';
import discFragmentShader from '../shaders/groundDisc.frag?raw';
import discVertexShader from '../shaders/groundDisc.vert?raw';
import pathFragmentShader from '../shaders/path.frag?raw';
import pathVertexShader from '../shaders/path.vert?raw';
import { buildDiscGeometry, DISC_TYPES } from './discGeometry';
import { buildAltitudeFillGeometry, buildPathGeometry } from './pathGeometry';

const TRANSITION_DURATION_MS = 400;
const DIMMED_OPACITY = 0.3;
/** With more events than this, each is drawn fainter, so that their sum stays readable. */
const MAX_OPAQUE_EVENT_COUNT = 30;

/** Draws paths and ground discs. Their geometry changes only with the events; uniforms animate it. */
export class EventLayer {
  readonly group = new Group();
  private readonly discMesh: ShaderMesh;
  private readonly altitudeMesh: ShaderMesh;
  private readonly pathMesh: ShaderMesh;
  private previousFrame: SceneFrame | null = null;
  private transitionStartMs = -Infinity;

  constructor(private readonly uniforms: SharedUniforms) {
    this.discMesh = createMesh(
      createMaterial(uniforms, {
        vertexShader: discVertexShader,
        fragmentShader: discFragmentShader,
        defines: DISC_TYPES,
      }),
    );
    this.altitudeMesh = createMesh(
      createMaterial(uniforms, {
        vertexShader: altitudeVertexShader,
        fragmentShader: altitudeFragmentShader,
      }),
    );
    this.pathMesh = createMesh(
      createMaterial(uniforms, {
        vertexShader: pathVertexShader,
        fragmentShader: pathFragmentShader,
        defines: { GLOW_WIDTH_RATIO: 5 },
      }),
    );
    this.group.add(this.discMesh, this.altitudeMesh, this.pathMesh);
  }

  get isAnimating(): boolean {
    return this.uniforms.uFocusTransition.value < 1;
  }

  applyFrame(frame: SceneFrame, nowMs: number): void {
    if (frame.models !== this.previousFrame?.models) {
      replaceGeometry(this.discMesh, buildDiscGeometry(frame.models));
      replaceGeometry(this.pathMesh, buildPathGeometry(frame.models));
      // The previous day's indexes no longer apply, so the new events fade in from nothing.
      this.uniforms.uFocus.value = new Vector3(-1, 0, 0);
    }
    if (frame.focus !== this.previousFrame?.focus) {
      replaceGeometry(this.altitudeMesh, buildAltitudeFillGeometry(frame.focus));
    }
    this.previousFrame = frame;
    this.updateFocusUniforms(frame, nowMs);
  }

  private updateFocusUniforms({ focus, focusTimeMs, shownCount }: SceneFrame, nowMs: number): void {
    const { uFocus, uPreviousFocus, uFocusTransition, uFocusTimeMs } = this.uniforms;
    const densityOpacity = Math.min(1, (MAX_OPAQUE_EVENT_COUNT / shownCount) ** 0.7);
    const opacity = densityOpacity * (focus ? DIMMED_OPACITY : 1);
    const focusValue = new Vector3(focus?.index ?? -1, shownCount, opacity);
    if (!focusValue.equals(uFocus.value)) {
      uPreviousFocus.value = uFocus.value;
      uFocus.value = focusValue;
      this.transitionStartMs = nowMs;
    }
    uFocusTransition.value = Math.min(1, (nowMs - this.transitionStartMs) / TRANSITION_DURATION_MS);
    uFocusTimeMs.value = focusTimeMs;
  }
}
