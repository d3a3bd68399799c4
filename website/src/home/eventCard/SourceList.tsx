import './SourceList.css';

import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactNode } from 'react';

import type { SourceRef } from '@/models/api';
import { getSourceLabels } from '@/models/eventCredit';

import { CardSection } from '../../components/CardSection';
import { ExternalLink } from '../../components/ExternalLink';
import { Icon } from '../../components/Icon';

export function SourceList({ sources }: { sources: SourceRef[] }): ReactNode {
  return (
    <CardSection title="Sources">
      <ul className="sources">
        {sources.map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
      </ul>
    </CardSection>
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
