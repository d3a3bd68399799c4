import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { AboutPage } from '../about/AboutPage';
import { NotFoundPage } from '../notFound/NotFoundPage';
import { SharedHead } from './SharedHead';

const NODES_BY_MARKER: Record<string, ReactNode> = {
  '<!--shared-head-->': <SharedHead />,
  '<!--about-page-->': <AboutPage />,
  '<!--not-found-page-->': <NotFoundPage />,
};

/** Returns html with each marker comment replaced by its markup. Runs at build time. */
export function insertStaticMarkup(html: string): string {
  return html.replace(/<!--[\w-]+-->/g, (comment) =>
    comment in NODES_BY_MARKER ? renderToStaticMarkup(NODES_BY_MARKER[comment]) : comment,
  );
}
