import type { ComponentProps, ReactNode } from 'react';

/** Opens another site in a new tab, without telling it which page the visitor came from. */
export function ExternalLink(props: ComponentProps<'a'>): ReactNode {
  return <a target="_blank" rel="noreferrer" {...props} />;
}
