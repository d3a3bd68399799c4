import './Brand.css';

import type { ReactNode } from 'react';

import markUrl from '../../../assets/mark.svg';

export function Brand(): ReactNode {
  return (
    <a href="/" aria-label="Groundtrack home" className="brand">
      <img src={markUrl} alt="" width={32} height={32} />
      <span className="brand__name">Groundtrack</span>
    </a>
  );
}
