import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useTranslation } from 'react-i18next';

import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import type { DayState } from '@/hooks/useArchive';

/** Returns why day has nothing to show, or null while it loads or has events. */
export function useDayMessage(day: DayState): StatusMessageProps | null {
  const { t } = useTranslation(['globe', 'app']);
  if (day.status === 'needsConnection') {
    return {
      icon: faWifi,
      title: t('app:needsConnection'),
      description: t('dayNotCached'),
      action: { label: t('app:tryAgain'), onPress: day.retryLoad },
    };
  }
  if (day.status === 'loaded' && day.events.length === 0) {
    return { icon: faCalendarXmark, title: t('emptyDay'), description: t('emptyDayHint') };
  }
  return null;
}
