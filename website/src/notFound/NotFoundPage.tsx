import './NotFoundPage.css';

import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import type { ReactNode } from 'react';

import { DocumentLayout } from '../components/DocumentLayout';
import { StatusIcon } from '../components/StatusMessage';

export function NotFoundPage(): ReactNode {
  return (
    <DocumentLayout>
      <div className="not-found">
        <StatusIcon icon={faLinkSlash} />
        <h1>Page not found</h1>
        <p>There is nothing at this address. The link may be incomplete.</p>
        <a href="/" className="button button--primary">
          See the latest reports
        </a>
      </div>
    </DocumentLayout>
  );
}
