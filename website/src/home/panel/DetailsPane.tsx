import './DetailsPane.css';

import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Link } from 'wouter';
import { navigate } from 'wouter/use-browser-location';

import type { UtcDate } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

import { Icon } from '../../components/Icon';
import { buildDayPath } from '../homeRoute';

interface DetailsPaneProps {
  label: string;
  /** The day that the back link and Escape return to. With null, they open the latest day. */
  date: UtcDate | null;
  /** Shown beside the back link. */
  headerControls?: ReactNode;
  children: ReactNode;
}

/** Covers the day's list. It takes the focus, and hands it back to its opener when it closes. */
export function DetailsPane({
  label,
  date,
  headerControls,
  children,
}: DetailsPaneProps): ReactNode {
  const paneRef = useRef<HTMLElement>(null);
  const [opener] = useState(document.activeElement);
  const dayPath = buildDayPath(date);

  useEffect(() => {
    paneRef.current?.focus({ preventScroll: true });
    return () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);

  useEffect(() => {
    function closeOnEscape({ key }: KeyboardEvent): void {
      if (key === 'Escape' && !document.querySelector('dialog[open]')) navigate(dayPath);
    }
    document.addEventListener('keydown', closeOnEscape);
    return () => document.removeEventListener('keydown', closeOnEscape);
  }, [dayPath]);

  return (
    <section
      ref={paneRef}
      aria-label={label}
      tabIndex={-1}
      className="details-pane"
      data-focus-fallback
    >
      <div className="details-pane__header">
        <Link href={dayPath} className="details-pane__back text-link">
          <Icon icon={faAngleLeft} size={14} />
          <span className="visually-hidden">Back to</span>{' '}
          {date ? formatDate(date) : 'Latest events'}
        </Link>
        {headerControls}
      </div>
      {children}
    </section>
  );
}
