import './SourceList.css';

import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactNode } from 'react';

import type { ReportedEvent, SourceRef } from '@/models/api';
import { getSourceLabels } from '@/models/eventCredit';

import { ExternalLink } from '../../components/ExternalLink';
import { Icon } from '../../components/Icon';

export function SourceList({ event }: { event: ReportedEvent }): ReactNode {
  const { sources, attribution } = event;
  return (
    <ul aria-label="Sources" className="sources">
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} />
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

function SourceRow({ source }: { source: SourceRef }): ReactNode {
  const { title, detail } = getSourceLabels(source);
  return (
    <li>
      <ExternalLink href={source.url} className="sources__report card hoverable">
        <span>
          {title}
          <span className="metadata">{detail}</span>
        </span>
        <Icon icon={faArrowUpRightFromSquare} size={13} />
      </ExternalLink>
    </li>
  );
}
