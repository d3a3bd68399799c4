import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert, Share } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { ReportedEvent } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { buildShareUrl } from '@/models/links';
import { formatDate } from '@/models/timeFormat';

import { IconButton } from '../ui/IconButton';

export function ShareButton({ event }: { event: ReportedEvent }): ReactNode {
  const { t } = useTranslation('event');
  const { config } = useServices();

  function shareEvent(): void {
    const url = buildShareUrl(config.apiBaseUrl, event.id);
    const message = `${event.title} (${formatDate(getUtcDate(event.occurredAt))})\n${url}`;
    Share.share({ message }).catch(() => Alert.alert(t('shareFailed'), url));
  }

  return <IconButton icon={faArrowUpFromBracket} label={t('share')} onPress={shareEvent} />;
}
