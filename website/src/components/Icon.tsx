import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactNode } from 'react';

export function Icon({ icon, size = 16 }: { icon: IconDefinition; size?: number }): ReactNode {
  const [width, height, , , pathData] = icon.icon;
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${width} ${height}`}
      overflow="visible"
    >
      <path d={String(pathData)} fill="currentColor" />
    </svg>
  );
}
