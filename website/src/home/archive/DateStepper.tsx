import './DateStepper.css';

import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { faAngleRight } from '@fortawesome/free-solid-svg-icons/faAngleRight';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { type ReactNode, useState } from 'react';

import { addDays, ARCHIVE_START_DATE, type UtcDate } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { type DatePickerProps, selectDate } from './datePicker';
import { MonthCalendar } from './MonthCalendar';

/** The date chip, which opens the calendar, between buttons for the previous and next day. */
export function DateStepper({ archive, selectedDate }: DatePickerProps): ReactNode {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const closeCalendar = (): void => setIsCalendarOpen(false);
  const baseDate = selectedDate ?? archive.today;

  function handleSelect(date: UtcDate): void {
    selectDate(date);
    closeCalendar();
  }

  return (
    <>
      <div className="date-stepper glass">
        <IconButton
          icon={faAngleLeft}
          label="Previous day"
          isDisabled={baseDate <= ARCHIVE_START_DATE}
          onClick={() => selectDate(addDays(baseDate, -1))}
        />
        <button aria-haspopup="dialog" className="button" onClick={() => setIsCalendarOpen(true)}>
          <Icon icon={faCalendarDay} size={14} />
          {selectedDate && (
            <>
              {formatDate(selectedDate)} <span className="metadata">UTC</span>
            </>
          )}
          <span className={selectedDate ? 'visually-hidden' : undefined}>Choose a day</span>
        </button>
        <IconButton
          icon={faAngleRight}
          label="Next day"
          isDisabled={baseDate >= archive.today}
          onClick={() => selectDate(addDays(baseDate, 1))}
        />
      </div>
      {isCalendarOpen && (
        <Dialog title="Choose a day" className="calendar-dialog" onClose={closeCalendar}>
          <MonthCalendar archive={archive} selectedDate={selectedDate} onSelect={handleSelect} />
        </Dialog>
      )}
    </>
  );
}
