import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { type GlobeViewHandle, type GlobeViewProps, useServices } from '@/hooks/useServices';
import type { EventScene } from '@/models/eventScene';
import {
  decodeGlobeMessage,
  encodeMessage,
  type GlobeMessage,
  type HostMessage,
} from '@/models/globeMessages';

const READY_TIMEOUT_MS = 10_000;

export type GlobeStatus = 'loading' | 'ready' | 'failed';

interface GlobeBridgeOptions {
  scene: EventScene;
  onTapEvents: (eventIds: string[]) => void;
  onStatusChange: (status: GlobeStatus) => void;
}

/** Keeps the globe page in step with scene, and returns the props of the view that shows it. */
export function useGlobeBridge({
  scene,
  onTapEvents,
  onStatusChange,
}: GlobeBridgeOptions): GlobeViewProps {
  const { events, playback, selectedEventId, insets } = scene;
  const { config, logWarning } = useServices();
  const isMotionReduced = useReducedMotion();
  const viewRef = useRef<GlobeViewHandle>(null);
  const [readyCount, setReadyCount] = useState(0);

  const eventsMessage = useMemo(() => encodeMessage({ type: 'setEvents', events }), [events]);
  const viewportMessage: HostMessage = { type: 'setViewport', insets, isMotionReduced };
  const selectionMessage: HostMessage = { type: 'setSelection', eventId: selectedEventId };
  usePostedMessage(viewRef, readyCount, encodeMessage(viewportMessage));
  usePostedMessage(viewRef, readyCount, eventsMessage);
  usePostedMessage(viewRef, readyCount, encodeMessage(selectionMessage));
  usePostedMessage(viewRef, readyCount, encodeMessage({ type: 'setPlayback', playback }));

  useEffect(() => {
    if (readyCount > 0) return undefined;
    const timer = setTimeout(() => onStatusChange('failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [readyCount, onStatusChange]);

  function handleError(reason: string): void {
    logWarning(`Globe failed: ${reason}`);
    onStatusChange('failed');
  }

  function handleMessage(message: GlobeMessage): void {
    if (message.type === 'tap') onTapEvents(message.eventIds);
    if (message.type === 'failure') handleError(message.reason);
    if (message.type === 'ready') {
      setReadyCount((count) => count + 1);
      onStatusChange('ready');
    }
  }

  return {
    ref: viewRef,
    url: config.globeUrl,
    onError: handleError,
    onMessage(text) {
      try {
        handleMessage(decodeGlobeMessage(text));
      } catch (error) {
        logWarning(`Ignored an invalid globe message: ${String(error)}`);
      }
    },
  };
}

/** Posts text when it changes, and again after every `ready`, since a reloaded page has no state. */
function usePostedMessage(
  viewRef: RefObject<GlobeViewHandle | null>,
  readyCount: number,
  text: string,
): void {
  useEffect(() => {
    if (readyCount > 0) viewRef.current?.postMessage(text);
  }, [viewRef, readyCount, text]);
}
