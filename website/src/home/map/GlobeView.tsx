import './GlobeView.css';

import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { EventScene } from '@/models/eventScene';

import type { Globe } from '../../globe/createGlobe';
import { useReducedMotion } from '../useReducedMotion';
import { useViewInsets } from './useViewInsets';

interface GlobeViewProps extends Omit<EventScene, 'insets'> {
  onTapEvents: (eventIds: string[]) => void;
  onFailure: () => void;
}

/** Draws the globe behind the controls, and frames events in the viewport that they leave free. */
export function GlobeView({
  events,
  selectedEventId,
  playback,
  onTapEvents,
  onFailure,
}: GlobeViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewportRef = useRef<HTMLDivElement>(null);
  const [globe, setGlobe] = useState<Globe | null>(null);
  const [isReady, setIsReady] = useState(false);
  const insets = useViewInsets(containerRef, viewportRef);
  const isMotionReduced = useReducedMotion();

  const handleTap = useEffectEvent(onTapEvents);
  const handleFailure = useEffectEvent((reason: unknown) => {
    console.warn(`Globe failed: ${String(reason)}`);
    onFailure();
  });

  useEffect(() => {
    let createdGlobe: Globe | undefined;
    let isCancelled = false;

    async function loadGlobe(): Promise<void> {
      const { createGlobe } = await import('../../globe/createGlobe');
      if (isCancelled || !containerRef.current) return;
      createdGlobe = createGlobe(containerRef.current, {
        onReady: () => setIsReady(true),
        onTap: handleTap,
        onFailure: handleFailure,
      });
      setGlobe(createdGlobe);
    }

    loadGlobe().catch(handleFailure);
    return () => {
      isCancelled = true;
      createdGlobe?.dispose();
    };
  }, []);

  useEffect(() => {
    globe?.applyMessage({ type: 'setViewport', insets, isMotionReduced });
  }, [globe, insets, isMotionReduced]);
  useEffect(() => {
    globe?.applyMessage({ type: 'setEvents', events });
  }, [globe, events]);
  useEffect(() => {
    globe?.applyMessage({ type: 'setSelection', eventId: selectedEventId });
  }, [globe, selectedEventId]);
  useEffect(() => {
    globe?.applyMessage({ type: 'setPlayback', playback });
  }, [globe, playback]);

  return (
    <>
      <section ref={containerRef} aria-label="Globe" aria-busy={!isReady} className="globe-view" />
      <div ref={viewportRef} className="globe-viewport">
        {!isReady && <span className="skeleton" />}
      </div>
    </>
  );
}
