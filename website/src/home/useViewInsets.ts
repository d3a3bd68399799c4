import { type RefObject, useEffect, useState } from 'react';

import type { ViewInsets } from '@/models/globeMessages';

/** Returns the distances from the window's edges to the element. It ignores a hidden element. */
export function useViewInsets(elementRef: RefObject<HTMLElement | null>): ViewInsets {
  const [insets, setInsets] = useState<ViewInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return undefined;
    const observer = new ResizeObserver(() => {
      const { top, right, bottom, left, height } = element.getBoundingClientRect();
      if (height === 0) return;
      setInsets({ top, right: innerWidth - right, bottom: innerHeight - bottom, left });
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);

  return insets;
}
