import type { ReactNode } from 'react';

import {
  GLYPH_GRID_SIZE,
  HARDWARE_GLYPHS,
  HOLLOW_STAGE_GLYPHS,
  STAGE_GLYPHS,
} from '@/constants/glyphs';
import { markerColors } from '@/constants/theme';
import type { HardwareType } from '@/models/api';
import type { StageType } from '@/models/eventGeometry';

interface GlyphProps {
  path: string;
  color: string;
  isHollow?: boolean;
  isDashed?: boolean;
}

interface MarkerGlyphProps<Type> {
  type: Type;
  isEstimated?: boolean;
}

export function Glyph({ path, color, isHollow, isDashed }: GlyphProps): ReactNode {
  return (
    <svg aria-hidden width={20} height={20} viewBox={`0 0 ${GLYPH_GRID_SIZE} ${GLYPH_GRID_SIZE}`}>
      <path
        d={path}
        fill={isHollow ? 'none' : color}
        fillRule="evenodd"
        stroke={isHollow ? color : 'none'}
        strokeWidth={1.8}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? 3.5 : undefined}
      />
    </svg>
  );
}

export function StageGlyph({ type, isEstimated }: MarkerGlyphProps<StageType>): ReactNode {
  const paths = isEstimated ? HOLLOW_STAGE_GLYPHS : STAGE_GLYPHS;
  return <Glyph path={paths[type]} color={markerColors[type]} isHollow={isEstimated} />;
}

export function HardwareGlyph({ type, isEstimated }: MarkerGlyphProps<HardwareType>): ReactNode {
  return (
    <Glyph path={HARDWARE_GLYPHS[type]} color={markerColors.hardware} isHollow={isEstimated} />
  );
}

export function FlightPathGlyph({ isEstimated }: { isEstimated?: boolean }): ReactNode {
  return (
    <Glyph path="M1 19Q12-5 23 19" color={markerColors.launch} isHollow isDashed={isEstimated} />
  );
}
