const RESTORE_TIMEOUT_MS = 3000;

interface ContextLossOptions {
  signal: AbortSignal;
  onRestore: () => void;
  onFailure: (reason: string) => void;
}

/** Reports a lost WebGL context that is not restored in time. Time in the background is not counted. */
export function watchContextLoss(
  canvas: HTMLCanvasElement,
  { signal, onRestore, onFailure }: ContextLossOptions,
): void {
  let isLost = false;
  let timer: number | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    if (!isLost || document.hidden) return;
    const reason = `The WebGL context was lost and not restored within ${RESTORE_TIMEOUT_MS} ms`;
    timer = window.setTimeout(() => onFailure(reason), RESTORE_TIMEOUT_MS);
  }

  function handleContextChange({ type }: Event): void {
    isLost = type === 'webglcontextlost';
    restartTimer();
    if (!isLost) onRestore();
  }

  canvas.addEventListener('webglcontextlost', handleContextChange, { signal });
  canvas.addEventListener('webglcontextrestored', handleContextChange, { signal });
  document.addEventListener('visibilitychange', restartTimer, { signal });
  signal.addEventListener('abort', () => clearTimeout(timer));
}
