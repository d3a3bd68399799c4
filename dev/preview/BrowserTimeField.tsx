import type { CSSProperties, ReactNode } from 'react';

import { colors, fontFamilies, radii } from '@/constants/theme';
import type { TimeFieldProps } from '@/hooks/useServices';

const style: CSSProperties = {
  padding: '5px 10px',
  border: 0,
  borderRadius: radii.badge,
  background: colors.groupSeparator,
  color: colors.text,
  colorScheme: 'dark',
  font: `15px ${fontFamilies.medium}`,
};

/** The browser's time input in place of the phone's picker. */
export function BrowserTimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value || value)}
      style={style}
    />
  );
}
