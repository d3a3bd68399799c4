import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventLookup } from '@/models/apiParsing';

import { StatusMessage } from '../ui/StatusMessage';

export type MissingEvent = Exclude<EventLookup, { status: 'found' }> | { status: 'offline' };

interface MissingEventMessageProps {
  reason: MissingEvent;
  onRetry: () => void;
}

export function MissingEventMessage({ reason, onRetry }: MissingEventMessageProps): ReactNode {
  const { t } = useTranslation(['event', 'app']);
  switch (reason.status) {
    case 'retracted':
      return <StatusMessage icon={faBan} title={t('retracted')} description={reason.note} />;
    case 'unknown':
      return (
        <StatusMessage icon={faLinkSlash} title={t('notFound')} description={t('notFoundHint')} />
      );
    case 'offline':
      return (
        <StatusMessage
          icon={faWifi}
          title={t('app:needsConnection')}
          description={t('notCached')}
          action={{ label: t('app:tryAgain'), onPress: onRetry }}
        />
      );
  }
}
