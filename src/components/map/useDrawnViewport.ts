import { useState } from 'react';

import { getViewportKey, type MapCamera, type Viewport } from '@/models/map/viewport';

export interface DrawnViewport {
  /** Where the camera rests, or where it is flying to. */
  viewport: Viewport;
  previousViewport: Viewport;
  /** Moves viewport to camera, until the framing next changes. */
  drawCamera: (camera: MapCamera) => void;
}

/** Tracks the viewport for which a map is laid out: framedViewport, or where the user has moved. */
export function useDrawnViewport(framedViewport: Viewport): DrawnViewport {
  const [framingKey, setFramingKey] = useState(getViewportKey(framedViewport));
  const [viewports, setViewports] = useState({
    viewport: framedViewport,
    previousViewport: framedViewport,
  });

  function drawCamera(camera: MapCamera): void {
    const viewport = { ...framedViewport, ...camera };
    setViewports((current) =>
      getViewportKey(current.viewport) === getViewportKey(viewport)
        ? current
        : { viewport, previousViewport: current.viewport },
    );
  }

  if (framingKey !== getViewportKey(framedViewport)) {
    setFramingKey(getViewportKey(framedViewport));
    drawCamera(framedViewport);
  }

  return { ...viewports, drawCamera };
}
