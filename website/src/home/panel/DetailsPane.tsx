import './DetailsPane.css';

import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { type ReactNode, useEffect, useRef } from 'react';
import { Link } from 'wouter';
import { navigate } from 'wouter/use-browser-location';

import type { UtcDate } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

import { Icon } from '../../components/Icon';
import { buildDayPath } from '../homeRoute';

interface DetailsPaneProps {
  label: string;
  /** The day that the back link and Escape return to. */
  date: UtcDate | null;
  children: ReactNode;
}

/** Covers the day's list. It takes the focus, and hands it back to its opener when it closes. */
export function DetailsPane({ label, date, children }: DetailsPaneProps): ReactNode {
  const paneRef = useRef<HTMLElement>(null);
  const dayPath = buildDayPath(date);

  useEffect(() => {
    const opener = document.activeElement;
    paneRef.current?.focus();
    return () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return (
    <section
      ref={paneRef}
      aria-label={label}
      tabIndex={-1}
      className="details-pane"
      onKeyDown={({ key }) => {
        if (key === 'Escape') navigate(dayPath);
      }}
    >
      <Link href={dayPath} className="details-pane__back text-link">
        <Icon icon={faAngleLeft} size={14} />
        {date ? `All of ${formatDate(date)}` : 'Latest events'}
      </Link>
      {children}
    </section>
  );
}
