import type { ReactNode } from 'react';

import { HOLLOW_STAGE_GLYPHS, STAGE_GLYPHS } from '@/constants/glyphs';
import { markerColors } from '@/constants/theme';
import type { StageType } from '@/models/eventGeometry';

import { Glyph } from './ui/Glyph';

interface StageGlyphProps {
  type: StageType;
  isEstimated?: boolean;
}

export function StageGlyph({ type, isEstimated = false }: StageGlyphProps): ReactNode {
  const paths = isEstimated ? HOLLOW_STAGE_GLYPHS : STAGE_GLYPHS;
  return (
    <Glyph
      testID={`${type}-marker`}
      path={paths[type]}
      color={markerColors[type]}
      size={20}
      isHollow={isEstimated}
    />
  );
}
