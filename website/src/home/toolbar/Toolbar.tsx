import './Toolbar.css';

import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { DateStepper } from '../archive/DateStepper';
import type { Day } from '../data/useDay';
import { LegendButton } from './LegendButton';

export function Toolbar({ day }: { day: Day }): ReactNode {
  return (
    <nav aria-label="Date and help" className="toolbar">
      <DateStepper archive={day.archive} selectedDate={day.date} />
      <LegendButton />
      <a href="/about/" aria-label="About" className="button glass toolbar__action">
        <Icon icon={faCircleInfo} />
        <span className="toolbar__label">About</span>
      </a>
    </nav>
  );
}
