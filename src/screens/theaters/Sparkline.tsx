import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline, Svg } from 'react-native-svg';

import { getTintedFill } from '@/constants/theme';

const HEIGHT = 38;
const PADDING = 4;
/** Keeps a week with one event from looking like a surge. */
const MIN_SCALE_COUNT = 4;

interface SparklineProps {
  counts: number[];
  width: number;
  color: string;
}

export function Sparkline({ counts, width, color }: SparklineProps): ReactNode {
  const maxCount = Math.max(MIN_SCALE_COUNT, ...counts);
  const baseline = HEIGHT - PADDING;
  const points = counts.map((count, index) => ({
    cx: PADDING + (index / (counts.length - 1)) * (width - 2 * PADDING),
    cy: baseline - (count / maxCount) * (baseline - PADDING),
  }));
  const line = points.map(({ cx, cy }) => `${cx},${cy}`).join(' ');

  return (
    <Svg width={width} height={HEIGHT}>
      <Polygon
        points={`${PADDING},${baseline} ${line} ${width - PADDING},${baseline}`}
        fill={getTintedFill(color)}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle {...points.at(-1)} r={3} fill={color} />
    </Svg>
  );
}
