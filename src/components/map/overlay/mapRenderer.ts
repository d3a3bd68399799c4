import type { ComponentType, ReactElement } from 'react';

import type { FlightArc } from '@/models/map/flightArc';
import type { Point } from '@/models/map/mercator';
import type { Size } from '@/models/map/viewport';

export interface AnchorProps extends Size {
  /** Where the centre of the child stays. */
  worldPoint: Point;
  isTappable?: boolean;
  children: ReactElement;
}

export interface ArcLayerProps {
  /** Unique within one map. */
  id: string;
  arcs: FlightArc[];
  opacity: number;
  /** The part of the only arc that a replay has flown. Without it, arcs are drawn whole. */
  flownPoints?: Point[];
}

/** The parts of SceneOverlay that each kind of map implements. */
export interface MapRenderer {
  Anchor: ComponentType<AnchorProps>;
  ArcLayer: ComponentType<ArcLayerProps>;
}
