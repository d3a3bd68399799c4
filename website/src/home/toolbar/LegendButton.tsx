import './LegendButton.css';

import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { type ReactNode, useState } from 'react';

import { STAGE_NAMES } from '@/constants/vocabulary';
import { STAGE_TYPES } from '@/models/eventGeometry';

import { Dialog } from '../../components/Dialog';
import { FlightPathGlyph, StageGlyph } from '../../components/glyphs';
import { Icon } from '../../components/Icon';
import { Legend } from './Legend';

/** Opens the legend. In a wide toolbar the button itself shows the main symbols. */
export function LegendButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        aria-haspopup="dialog"
        aria-label="Legend"
        className="legend-button button glass toolbar__action"
        onClick={() => setIsOpen(true)}
      >
        <span className="legend-button__name">
          <Icon icon={faShapes} />
          <span className="toolbar__label">Legend</span>
        </span>
        <span className="legend-button__symbols">
          {STAGE_TYPES.map((type) => (
            <span key={type}>
              <StageGlyph type={type} /> {STAGE_NAMES[type]}
            </span>
          ))}
          <span>
            <StageGlyph type="launch" isEstimated /> Estimated
          </span>
          <span>
            <FlightPathGlyph /> Illustrative path
          </span>
        </span>
      </button>
      {isOpen && (
        <Dialog title="Legend" className="legend-dialog" onClose={() => setIsOpen(false)}>
          <Legend />
        </Dialog>
      )}
    </>
  );
}
