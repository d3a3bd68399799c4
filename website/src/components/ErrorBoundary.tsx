import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component, type ReactNode } from 'react';

import { StatusMessage } from './StatusMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows a message in place of children that throw while rendering. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StatusMessage
        icon={faTriangleExclamation}
        title="Couldn’t show this page"
        description="Something went wrong on our side."
        action={{ label: 'See the latest reports', onClick: () => location.assign('/') }}
      />
    );
  }
}
