import './CardSection.css';

import type { ReactNode } from 'react';

export function CardSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title} className="card-section">
      <h3 className="metadata">{title}</h3>
      {children}
    </section>
  );
}
