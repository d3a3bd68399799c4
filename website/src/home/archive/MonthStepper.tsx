import './MonthStepper.css';

import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { faAngleRight } from '@fortawesome/free-solid-svg-icons/faAngleRight';
import { faCaretDown } from '@fortawesome/free-solid-svg-icons/faCaretDown';
import type { ReactNode } from 'react';

import { getMonthStart, type UtcDate } from '@/models/calendar';
import { formatMonthAndYear } from '@/models/timeFormat';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { ArchiveMonth } from '../data/archive';

interface MonthStepperProps {
  months: ArchiveMonth[];
  monthStart: UtcDate;
  onChange: (monthStart: UtcDate) => void;
}

export function MonthStepper({ months, monthStart, onChange }: MonthStepperProps): ReactNode {
  return (
    <div className="month-stepper">
      <IconButton
        icon={faAngleLeft}
        label="Previous month"
        isDisabled={monthStart === months[0]?.startDate}
        onClick={() => onChange(getMonthStart(monthStart, -1))}
      />
      <div className="month-stepper__select">
        <select
          aria-label="Month"
          className="button"
          value={monthStart}
          onChange={({ target }) => onChange(target.value)}
        >
          {months.map(({ startDate }) => (
            <option key={startDate} value={startDate}>
              {formatMonthAndYear(startDate)}
            </option>
          ))}
        </select>
        <Icon icon={faCaretDown} size={14} />
      </div>
      <IconButton
        icon={faAngleRight}
        label="Next month"
        isDisabled={monthStart === months.at(-1)?.startDate}
        onClick={() => onChange(getMonthStart(monthStart, 1))}
      />
    </div>
  );
}
