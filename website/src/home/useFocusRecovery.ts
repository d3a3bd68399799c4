import { useLayoutEffect } from 'react';

function isDisplayed(element: Element): boolean {
  return element.getClientRects().length > 0;
}

/**
 * When a change of view hides the focused element, moves the focus to the first displayed element
 * with the attribute data-focus-fallback.
 */
export function useFocusRecovery(view: string): void {
  useLayoutEffect(() => {
    if (!document.activeElement || isDisplayed(document.activeElement)) return;
    const fallbacks = document.querySelectorAll<HTMLElement>('[data-focus-fallback]');
    [...fallbacks].find(isDisplayed)?.focus({ preventScroll: true });
  }, [view]);
}
