import './ReplayCaption.css';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';

import { FRONT_NAMES } from '@/constants/vocabulary';

import { IconButton } from '../../components/IconButton';
import { KindBadge } from '../../components/KindBadge';
import type { Replay } from './useReplay';

interface ReplayCaptionProps {
  replay: Replay;
  onOpenEvent: (eventId: string) => void;
}

/** Names the event being replayed. */
export function ReplayCaption({ replay, onOpenEvent }: ReplayCaptionProps): ReactNode {
  const { currentEvent, entryIndex, timeline } = replay;
  if (!currentEvent) return null;
  const entryCount = timeline.entries.length;
  return (
    <div role="status" className="replay-caption glass">
      <button className="replay-caption__event" onClick={() => onOpenEvent(currentEvent.id)}>
        <KindBadge event={currentEvent} />
        <span>
          <span className="metadata">
            {FRONT_NAMES[currentEvent.theater]}
            {entryCount > 1 && ` · ${entryIndex + 1} of ${entryCount}`}
          </span>
          <span className="replay-caption__title">{currentEvent.title}</span>
        </span>
      </button>
      <IconButton icon={faXmark} label="Stop replay" onClick={replay.stopReplay} />
    </div>
  );
}
