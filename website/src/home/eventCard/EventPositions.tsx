import './EventPositions.css';

import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';

import type { ReportedEvent } from '@/models/api';
import { getEventStages } from '@/models/eventGeometry';
import {
  getAreaDescription,
  getHardwareLabel,
  getStageDescription,
  getStageLabel,
} from '@/models/eventLabels';

import { CardSection } from '../../components/CardSection';
import { HardwareGlyph, StageGlyph } from '../../components/glyphs';
import { Icon } from '../../components/Icon';

/** The launch, interception and impact as a sequence, then the named hardware. */
export function EventPositions({ event }: { event: ReportedEvent }): ReactNode {
  const stages = getEventStages(event);
  return (
    <>
      <CardSection title="Positions">
        <ol className="positions card">
          {stages.length === 0 && (
            <PositionRow label="Location not reported" value={getAreaDescription(event)}>
              <Icon icon={faLocationDot} />
            </PositionRow>
          )}
          {stages.map((stage) => (
            <PositionRow
              key={stage.type}
              label={getStageLabel(event, stage)}
              value={getStageDescription(event, stage)}
              isEstimated={stage.isEstimated}
            >
              <StageGlyph type={stage.type} isEstimated={stage.isEstimated} />
            </PositionRow>
          ))}
        </ol>
      </CardSection>
      {event.hardware.length > 0 && (
        <CardSection title="Hardware">
          <ul className="positions card">
            {event.hardware.map((hardware, index) => (
              <PositionRow
                key={index}
                label={getHardwareLabel(hardware)}
                value={hardware.label}
                isEstimated={hardware.estimated}
              >
                <HardwareGlyph type={hardware.type} isEstimated={hardware.estimated} />
              </PositionRow>
            ))}
          </ul>
        </CardSection>
      )}
    </>
  );
}

interface PositionRowProps {
  label: string;
  value?: string;
  isEstimated?: boolean;
  /** The glyph. */
  children: ReactNode;
}

function PositionRow({ label, value, isEstimated, children }: PositionRowProps): ReactNode {
  return (
    <li className="position">
      <span className="position__glyph">{children}</span>
      <span className="position__label metadata">{label}</span>
      <span className="position__value label">{value}</span>
      {isEstimated && <span className="position__estimate tag">Estimated position</span>}
    </li>
  );
}
