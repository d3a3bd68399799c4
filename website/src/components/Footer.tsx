import './Footer.css';

import type { ReactNode } from 'react';

export function Footer(): ReactNode {
  return (
    <footer className="footer">
      <p>
        Published reports only. <span>Not a warning system.</span>
      </p>
      <a href="/about/#sources" className="text-link">
        Sources
      </a>
    </footer>
  );
}
