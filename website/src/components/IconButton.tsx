import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactNode } from 'react';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  isPressed?: boolean;
  /** Unlike the disabled attribute, it leaves the focus on a button that reaches its last step. */
  isDisabled?: boolean;
  onClick: () => void;
}

export function IconButton({
  icon,
  label,
  isPressed,
  isDisabled,
  onClick,
}: IconButtonProps): ReactNode {
  return (
    <button
      aria-label={label}
      aria-pressed={isPressed}
      aria-disabled={isDisabled}
      title={label}
      className="icon-button"
      onClick={isDisabled ? undefined : onClick}
    >
      <Icon icon={icon} />
    </button>
  );
}
