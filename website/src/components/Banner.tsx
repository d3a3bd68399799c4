import './Banner.css';

import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactNode } from 'react';

import { Icon } from './Icon';

interface BannerProps {
  icon: IconDefinition;
  message: string;
  action?: { label: string; onClick: () => void };
}

export function Banner({ icon, message, action }: BannerProps): ReactNode {
  return (
    <p role="status" className="banner">
      <Icon icon={icon} size={14} />
      <span>{message}</span>
      {action && (
        <button className="text-link" onClick={action.onClick}>
          {action.label}
        </button>
      )}
    </p>
  );
}
