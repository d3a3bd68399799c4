import './StatusMessage.css';

import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactNode } from 'react';

import { Icon } from './Icon';

export interface StatusMessageProps {
  icon: IconDefinition;
  title: string;
  description?: string;
  action?: { label: string; onClick: () => void };
}

/** An empty or failed state. */
export function StatusMessage({ icon, title, description, action }: StatusMessageProps): ReactNode {
  return (
    <div role="status" className="status-message">
      <StatusIcon icon={icon} />
      <h2 className="section-title">{title}</h2>
      <p>{description}</p>
      {action && (
        <button className="button" onClick={action.onClick}>
          {action.label}
        </button>
      )}
    </div>
  );
}

export function StatusIcon({ icon }: { icon: IconDefinition }): ReactNode {
  return (
    <span className="status-icon">
      <Icon icon={icon} size={24} />
    </span>
  );
}
