import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { getSeverityColor, mapColors } from '@/constants/theme';
import type { ReportedEvent } from '@/models/api';
import type { BoundingBox } from '@/models/eventGeometry';
import {
  buildFrontOutlines,
  type EventDot,
  frameFront,
  projectEventDots,
} from '@/models/map/frontMap';
import type { Size } from '@/models/map/viewport';

import { useMeasuredSize } from './useMeasuredSize';

const BORDER_STYLE = {
  fill: 'none',
  stroke: mapColors.border,
  strokeOpacity: 0.6,
  strokeWidth: 0.5,
};

interface FrontMapProps {
  bbox: BoundingBox;
  events: ReportedEvent[];
}

/** The outline of one front with a dot for each event. It fills its parent. */
export function FrontMap(props: FrontMapProps): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden testID="front-map" style={styles.map} onLayout={handleLayout}>
      {size && <FrontPicture {...props} size={size} />}
    </View>
  );
}

function FrontPicture({ bbox, events, size }: FrontMapProps & { size: Size }): ReactNode {
  // Each feed response has a new bbox array with the same values.
  const [west, south, east, north] = bbox;
  const viewport = useMemo(
    () => frameFront([west, south, east, north], size),
    [west, south, east, north, size],
  );
  const outlines = useMemo(() => buildFrontOutlines(viewport), [viewport]);
  return (
    <Svg {...size}>
      <Path d={outlines.land} fill={mapColors.land} />
      <Path d={outlines.lakes} fill={mapColors.ocean} />
      <Path d={outlines.borders} {...BORDER_STYLE} />
      <Path d={outlines.disputedBorders} {...BORDER_STYLE} strokeDasharray={[1.5, 1.5]} />
      {projectEventDots(events, viewport).map((dot) => (
        <Dot key={dot.eventId} {...dot} />
      ))}
    </Svg>
  );
}

function Dot({ x, y, severity, isEstimated }: EventDot): ReactNode {
  const color = getSeverityColor(severity);
  return (
    <G>
      <Circle cx={x} cy={y} r={5} fill={color} opacity={0.2} />
      <Circle
        testID="event-dot"
        cx={x}
        cy={y}
        r={2}
        fill={isEstimated ? 'none' : color}
        stroke={color}
        strokeWidth={1.1}
      />
    </G>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: mapColors.ocean },
});
