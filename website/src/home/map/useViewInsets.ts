import { type RefObject, useEffect, useState } from 'react';

import type { ViewInsets } from '@/models/globeMessages';

/** Uses offsets, which unlike client rectangles stay the same while the page scrolls. */
function measureInsets(container: HTMLElement, viewport: HTMLElement): ViewInsets {
  const top = viewport.offsetTop - container.offsetTop;
  const left = viewport.offsetLeft - container.offsetLeft;
  return {
    top,
    left,
    right: container.offsetWidth - viewport.offsetWidth - left,
    bottom: container.offsetHeight - viewport.offsetHeight - top,
  };
}

/** Returns the distances from the container's edges to the viewport, as of when it was last shown. */
export function useViewInsets(
  containerRef: RefObject<HTMLElement | null>,
  viewportRef: RefObject<HTMLElement | null>,
): ViewInsets {
  const [insets, setInsets] = useState<ViewInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

  useEffect(() => {
    const container = containerRef.current;
    const viewport = viewportRef.current;
    if (!container || !viewport) return undefined;
    const observer = new ResizeObserver(() => {
      if (viewport.offsetHeight > 0) setInsets(measureInsets(container, viewport));
    });
    observer.observe(container);
    observer.observe(viewport);
    return () => observer.disconnect();
  }, [containerRef, viewportRef]);

  return insets;
}
