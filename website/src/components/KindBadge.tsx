import './KindBadge.css';

import type { ReactNode } from 'react';

import { KIND_GLYPHS } from '@/constants/glyphs';
import { colors, getSeverityColor } from '@/constants/theme';
import { KIND_NAMES } from '@/constants/vocabulary';
import type { ReportedEvent } from '@/models/api';

import { Glyph } from './glyphs';

export function KindBadge({ event }: { event: ReportedEvent }): ReactNode {
  return (
    <span
      role="img"
      aria-label={KIND_NAMES[event.kind]}
      title={KIND_NAMES[event.kind]}
      className="kind-badge"
      style={{ backgroundColor: getSeverityColor(event.severity) }}
    >
      <Glyph path={KIND_GLYPHS[event.kind]} color={colors.textOnFill} />
    </span>
  );
}
