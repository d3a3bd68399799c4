import './SeverityBar.css';

import type { ReactNode } from 'react';

import { colors, getSeverityColor } from '@/constants/theme';
import { SEVERITY_LEVELS } from '@/constants/vocabulary';

export function formatSeverity(severity: number): string {
  return `Severity ${severity} of ${SEVERITY_LEVELS.length}`;
}

export function SeverityBar({ severity }: { severity: number }): ReactNode {
  return (
    <span role="img" aria-label={formatSeverity(severity)} className="severity-bar">
      {SEVERITY_LEVELS.map((level) => (
        <span
          key={level}
          style={{ backgroundColor: level <= severity ? getSeverityColor(severity) : colors.track }}
        />
      ))}
    </span>
  );
}
