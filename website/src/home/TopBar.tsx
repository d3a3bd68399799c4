import './TopBar.css';

import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { type ReactNode, useState } from 'react';

import { Brand } from '../components/Brand';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { DateStepper } from './archive/DateStepper';
import type { Day } from './data/useDay';
import { Legend } from './Legend';

export function TopBar({ day }: { day: Day }): ReactNode {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <header className="top-bar">
      <h1>
        <Brand />
      </h1>
      <DateStepper archive={day.archive} selectedDate={day.date} />
      <button
        aria-haspopup="dialog"
        aria-label="Legend"
        className="button glass top-bar__action"
        onClick={() => setIsLegendOpen(true)}
      >
        <Icon icon={faShapes} />
        <span>Legend</span>
      </button>
      <a href="/about/" aria-label="About" className="button glass top-bar__action">
        <Icon icon={faCircleInfo} />
        <span>About</span>
      </a>
      {isLegendOpen && (
        <Dialog title="Legend" className="legend-dialog" onClose={() => setIsLegendOpen(false)}>
          <Legend />
        </Dialog>
      )}
    </header>
  );
}
