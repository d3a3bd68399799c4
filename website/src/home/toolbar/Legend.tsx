import './Legend.css';

import type { ReactNode } from 'react';

import { KIND_GLYPHS } from '@/constants/glyphs';
import { colors } from '@/constants/theme';
import { HARDWARE_NAMES, KIND_NAMES, STAGE_NAMES } from '@/constants/vocabulary';
import { EVENT_KINDS, HARDWARE_TYPES } from '@/models/api';
import { STAGE_TYPES } from '@/models/eventGeometry';

import { CardSection } from '../../components/CardSection';
import { FlightPathGlyph, Glyph, HardwareGlyph, StageGlyph } from '../../components/glyphs';

interface LegendSection {
  title: string;
  items: { label: string; glyph: ReactNode }[];
  note?: string;
}

const SECTIONS: LegendSection[] = [
  {
    title: 'On the map',
    items: [
      ...STAGE_TYPES.map((type) => ({
        label: STAGE_NAMES[type],
        glyph: <StageGlyph type={type} />,
      })),
      { label: 'Flight path', glyph: <FlightPathGlyph /> },
    ],
    note: 'Flight paths are illustrative. Reports give the ends of a flight, not its route.',
  },
  {
    title: 'When a position is estimated',
    items: [
      { label: 'Hollow marker', glyph: <StageGlyph type="launch" isEstimated /> },
      { label: 'Dashed path', glyph: <FlightPathGlyph isEstimated /> },
    ],
    note: 'A shaded circle shows uncertainty, not damage.',
  },
  {
    title: 'Hardware named in reports',
    items: HARDWARE_TYPES.map((type) => ({
      label: HARDWARE_NAMES[type],
      glyph: <HardwareGlyph type={type} />,
    })),
  },
  {
    title: 'Kinds of event',
    items: EVENT_KINDS.map((kind) => ({
      label: KIND_NAMES[kind],
      glyph: <Glyph path={KIND_GLYPHS[kind]} color={colors.accent} />,
    })),
    note: 'Colour shows severity, from yellow (1) to red (5).',
  },
];

export function Legend(): ReactNode {
  return (
    <div className="legend">
      {SECTIONS.map(({ title, items, note }) => (
        <CardSection key={title} title={title}>
          <ul className="card label">
            {items.map(({ label, glyph }) => (
              <li key={label}>
                {glyph}
                {label}
              </li>
            ))}
          </ul>
          {note && <p className="metadata">{note}</p>}
        </CardSection>
      ))}
    </div>
  );
}
