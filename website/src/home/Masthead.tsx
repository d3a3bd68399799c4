import './Masthead.css';

import type { ReactNode } from 'react';

import { Brand } from '../components/Brand';

export function Masthead(): ReactNode {
  return (
    <header className="masthead">
      <h1>
        <Brand />
      </h1>
      <p>Reported strikes on seven fronts, day by day</p>
    </header>
  );
}
