import './Footer.css';

import type { ReactNode } from 'react';

export function Footer(): ReactNode {
  return (
    <footer className="footer">
      <p>Published reports only. Not a warning system.</p>
      <a href="/about/#sources" className="text-link">
        Sources
      </a>
    </footer>
  );
}
