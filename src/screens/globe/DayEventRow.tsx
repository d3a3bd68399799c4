import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/EventRow';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { ReportedEvent } from '@/models/api';
import { hasCoordinates } from '@/models/eventGeometry';
import { formatEventClockTime } from '@/models/timeFormat';

interface DayEventRowProps {
  event: ReportedEvent;
  onOpenEvent: (event: ReportedEvent) => void;
}

/** An archive row, with a direct link to the event's first source. */
export function DayEventRow({ event, onOpenEvent }: DayEventRowProps): ReactNode {
  const { t } = useTranslation('event');
  const openUrl = useOpenUrl();
  const [source] = event.sources;
  return (
    <EventRow
      event={event}
      time={formatEventClockTime(event)}
      detail={hasCoordinates(event) ? source?.outlet : t('locationNotReported')}
      onPress={() => onOpenEvent(event)}
      accessory={
        source && (
          <IconButton
            icon={faArrowUpRightFromSquare}
            size={14}
            color={colors.action}
            label={t('openSource', { outlet: source.outlet })}
            onPress={() => openUrl(source.url)}
          />
        )
      }
    />
  );
}
