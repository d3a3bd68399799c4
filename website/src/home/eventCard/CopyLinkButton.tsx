import './CopyLinkButton.css';

import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { buildShareUrl } from '@/models/links';

import { IconButton } from '../../components/IconButton';

const RESULT_DURATION_MS = 4000;

export function CopyLinkButton({ eventId }: { eventId: string }): ReactNode {
  const { isSuccess, isError, mutate, reset } = useMutation({
    mutationFn: () => navigator.clipboard.writeText(buildShareUrl(location.origin, eventId)),
    networkMode: 'always',
  });

  useEffect(() => {
    if (!isSuccess && !isError) return undefined;
    const timer = setTimeout(reset, RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, isError, reset]);

  return (
    <div className="copy-link">
      <IconButton icon={isSuccess ? faCheck : faLink} label="Copy link" onClick={() => mutate()} />
      <p role="status">
        {isSuccess && <span className="tooltip">Link copied</span>}
        {isError && <span className="tooltip">Couldn’t copy. Use the address bar.</span>}
      </p>
    </div>
  );
}
