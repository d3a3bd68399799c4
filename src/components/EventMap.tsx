import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import type { EventSceneProps } from '@/models/eventScene';

import { OutlineMap } from './map/OutlineMap';

/** The 2D map: Mapbox in a build with a token, otherwise the bundled outlines. */
export function EventMap(props: EventSceneProps): ReactNode {
  const { TileMap } = useServices().views;
  return TileMap ? <TileMap {...props} /> : <OutlineMap {...props} />;
}
