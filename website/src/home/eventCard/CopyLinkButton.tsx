import './CopyLinkButton.css';

import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { buildShareUrl } from '@/models/links';

import { Icon } from '../../components/Icon';

const LABELS_BY_STATUS = {
  idle: 'Copy link',
  pending: 'Copy link',
  success: 'Copied',
  error: 'Couldn’t copy',
};

export function CopyLinkButton({ eventId }: { eventId: string }): ReactNode {
  const { status, mutate: copyLink } = useMutation({
    mutationFn: () => navigator.clipboard.writeText(buildShareUrl(location.origin, eventId)),
    networkMode: 'always',
  });
  return (
    <button aria-live="polite" className="copy-link button" onClick={() => copyLink()}>
      <Icon icon={status === 'success' ? faCheck : faLink} size={14} />
      {LABELS_BY_STATUS[status]}
    </button>
  );
}
