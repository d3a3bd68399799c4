import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from './Icon';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconDefinition;
  label: string;
}

export function IconButton({ icon, label, className = '', ...props }: IconButtonProps): ReactNode {
  return (
    <button aria-label={label} title={label} className={`icon-button ${className}`} {...props}>
      <Icon icon={icon} />
    </button>
  );
}
