import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { MapFrame } from '@/components/map/MapFrame';
import { OutlineMap } from '@/components/map/OutlineMap';
import { useMeasuredSize } from '@/components/map/useMeasuredSize';
import type { EventSceneProps } from '@/models/eventScene';

import { MapboxScene } from './MapboxScene';
import { buildMapboxStyle } from './mapboxStyle';

interface MapboxOptions {
  accessToken: string;
  apiBaseUrl: string;
}

type SdkStatus = 'initializing' | 'ready' | 'failed';

/** On Android, setTelemetryEnabled creates a map, which crashes unless the token is already set. */
async function initializeSdk(accessToken: string): Promise<SdkStatus> {
  try {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
    return 'ready';
  } catch (error) {
    console.warn('The Mapbox SDK failed to initialize', error);
    return 'failed';
  }
}

/**
 * Returns the Mapbox 2D map. Initializing the SDK sends a billing event, so that waits until the
 * first map mounts.
 */
export function createMapboxMap(options: MapboxOptions): ComponentType<EventSceneProps> {
  // Layers attach only after the style loads, and an inline style loads without a connection.
  const styleJson = JSON.stringify(buildMapboxStyle(options.apiBaseUrl));
  let initialization: Promise<SdkStatus> | undefined;

  function initializeSdkOnce(): Promise<SdkStatus> {
    initialization ??= initializeSdk(options.accessToken);
    return initialization;
  }

  return function MapboxMap(scene: EventSceneProps): ReactNode {
    const [sdkStatus, setSdkStatus] = useState<SdkStatus>('initializing');
    const [size, handleLayout] = useMeasuredSize();
    useEffect(() => {
      void initializeSdkOnce().then(setSdkStatus);
    }, []);

    if (sdkStatus === 'failed') return <OutlineMap {...scene} />;
    return (
      <MapFrame testID="mapbox-map" scene={scene} onLayout={handleLayout}>
        {sdkStatus === 'ready' && size && (
          <MapboxScene scene={scene} size={size} styleJson={styleJson} />
        )}
      </MapFrame>
    );
  };
}
