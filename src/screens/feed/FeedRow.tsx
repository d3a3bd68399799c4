import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/EventRow';
import { useNowMs } from '@/hooks/useNowMs';
import type { ReportedEvent } from '@/models/api';
import { hasCoordinates } from '@/models/eventGeometry';
import { formatEventAge } from '@/models/timeFormat';

export function FeedRow({
  event,
  onPress,
}: {
  event: ReportedEvent;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation(['feed', 'event']);
  const nowMs = useNowMs();
  const { sources } = event;
  const sourceText =
    sources.length > 1 ? t('sourceCount', { count: sources.length }) : sources[0]?.outlet;
  return (
    <EventRow
      event={event}
      time={formatEventAge(event, nowMs)}
      detail={hasCoordinates(event) ? sourceText : t('event:locationNotReported')}
      onPress={onPress}
    />
  );
}
