import './DocumentLayout.css';

import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import type { ReactNode } from 'react';

import { Brand } from './Brand';
import { Footer } from './Footer';
import { Icon } from './Icon';

/** The header, content column and footer of every page without the globe. */
export function DocumentLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="document">
      <header>
        <Brand />
        <a href="/" className="button">
          <Icon icon={faEarthAfrica} />
          Globe
        </a>
      </header>
      <main>{children}</main>
      <Footer />
    </div>
  );
}
