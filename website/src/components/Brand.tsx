import './Brand.css';

import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  return (
    <a href="/" aria-label="Groundtrack home" className="brand">
      <img src="/mark.svg" alt="" width={32} height={32} />
      <span className="brand__name">Groundtrack</span>
    </a>
  );
}
