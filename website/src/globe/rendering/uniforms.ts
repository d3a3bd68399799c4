import { Color, LinearSRGBColorSpace, Matrix4, Vector2, Vector3 } from 'three';

import type { GlobeView } from '../camera/GlobeView';

/** The values that every material shares. shaders/view.glsl and focus.glsl describe them. */
export class SharedUniforms {
  readonly uViewProjection = { value: new Matrix4() };
  readonly uCameraToWorld = { value: new Matrix4() };
  readonly uCameraPosition = { value: new Vector3() };
  readonly uViewportSize = { value: new Vector2() };
  readonly uAnchor = { value: new Vector2() };
  readonly uFocalLength = { value: 1 };
  readonly uPixelRatio = { value: 1 };
  readonly uScale = { value: 1 };
  readonly uFocusTimeMs = { value: 0 };
  readonly uFocus = { value: new Vector3(-1, 0, 0) };
  readonly uPreviousFocus = { value: new Vector3(-1, 0, 0) };
  readonly uFocusTransition = { value: 1 };

  setView(view: GlobeView): void {
    this.uViewProjection.value = view.viewProjection;
    this.uCameraToWorld.value = view.cameraToWorld;
    this.uCameraPosition.value = view.position;
    this.uViewportSize.value.set(view.viewport.width, view.viewport.height);
    this.uAnchor.value.copy(view.pose.anchor);
    this.uFocalLength.value = view.focalLength;
    this.uScale.value = view.scale;
  }
}

/** Returns the channels of cssColor unconverted, because the shaders blend in sRGB as CSS does. */
export function parseColor(cssColor: string): Color {
  return new Color().setStyle(cssColor, LinearSRGBColorSpace);
}
