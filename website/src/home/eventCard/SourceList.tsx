import './SourceList.css';

import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactNode } from 'react';

import type { ReportedEvent } from '@/models/api';
import { getDisplayHost } from '@/models/links';

import { ExternalLink } from '../../components/ExternalLink';
import { Icon } from '../../components/Icon';

export function SourceList({ event }: { event: ReportedEvent }): ReactNode {
  const { sources, attribution } = event;
  return (
    <ul aria-label="Sources" className="sources">
      {sources.map(({ outlet, headline, url }, index) => (
        <li key={index}>
          <ExternalLink href={url} className="sources__report card hoverable">
            <span>
              {headline || outlet}
              <span className="metadata">
                {headline && `${outlet} · `}
                {getDisplayHost(url)}
              </span>
            </span>
            <Icon icon={faArrowUpRightFromSquare} size={13} />
          </ExternalLink>
        </li>
      ))}
      {attribution && (
        <li>
          <ExternalLink href={attribution.url} className="sources__attribution text-link">
            Adapted from {attribution.name} · {attribution.license}
          </ExternalLink>
        </li>
      )}
    </ul>
  );
}
