import './FlightFigure.css';

import type { ReactNode } from 'react';

import { mapColors, markerColors } from '@/constants/theme';

import { StageGlyph } from '../components/glyphs';

interface FlightFigureProps {
  title: string;
  description: string;
  isEstimated?: boolean;
}

/** A picture of one flight as the globe draws it, from a reported or an estimated launch. */
export function FlightFigure({ title, description, isEstimated }: FlightFigureProps): ReactNode {
  return (
    <figure className="flight-figure card">
      <svg aria-hidden viewBox="0 0 300 130">
        <circle cx={150} cy={672} r={620} fill={mapColors.land} stroke={mapColors.coast} />
        {isEstimated && (
          <ellipse cx={64} cy={103} rx={42} ry={16} fill={markerColors.launch} opacity={0.14} />
        )}
        <path
          d="M72 88Q150-36 229 83"
          fill="none"
          stroke={markerColors.launch}
          strokeWidth={2}
          strokeDasharray={isEstimated ? 6 : undefined}
        />
        <g transform="translate(54 90)">
          <StageGlyph type="launch" isEstimated={isEstimated} />
        </g>
        <g transform="translate(226 84)">
          <StageGlyph type="impact" />
        </g>
      </svg>
      <figcaption>
        <strong>{title}</strong> <span className="metadata">{description}</span>
      </figcaption>
    </figure>
  );
}
