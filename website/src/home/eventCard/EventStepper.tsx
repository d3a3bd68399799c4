import './EventStepper.css';

import { faAngleDown } from '@fortawesome/free-solid-svg-icons/faAngleDown';
import { faAngleUp } from '@fortawesome/free-solid-svg-icons/faAngleUp';
import type { ReactNode } from 'react';
import { navigate } from 'wouter/use-browser-location';

import type { ReportedEvent } from '@/models/api';

import { IconButton } from '../../components/IconButton';
import { buildEventPath } from '../homeRoute';

interface EventStepperProps {
  events: ReportedEvent[];
  eventId: string;
}

/** Steps through events without adding history entries, so that Back returns to their list. */
export function EventStepper({ events, eventId }: EventStepperProps): ReactNode {
  const index = events.findIndex(({ id }) => id === eventId);
  if (index === -1 || events.length === 1) return null;

  function openEventAt(targetIndex: number): void {
    const event = events[targetIndex];
    if (event) navigate(buildEventPath(event.id), { replace: true });
  }

  return (
    <div className="event-stepper">
      <p role="status" className="metadata">
        {index + 1} of {events.length}
        <span className="visually-hidden">: {events[index]?.title}</span>
      </p>
      <IconButton
        icon={faAngleUp}
        label="Previous event"
        isDisabled={index === 0}
        onClick={() => openEventAt(index - 1)}
      />
      <IconButton
        icon={faAngleDown}
        label="Next event"
        isDisabled={index === events.length - 1}
        onClick={() => openEventAt(index + 1)}
      />
    </div>
  );
}
