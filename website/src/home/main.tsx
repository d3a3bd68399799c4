import '../page/globalStyles';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import * as z from 'zod';

import { MINUTE_MS } from '@/models/calendar';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { HomePage } from './HomePage';

// The server's Content-Security-Policy forbids the code generation that zod would attempt.
z.config({ jitless: true });

const queryClient = new QueryClient({
  // A failure is shown at once with "Try again", also while the browser is offline.
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS } },
});

const container = document.getElementById('root');
if (!container) throw new Error('The document has no element with the id "root"');

createRoot(container).render(
  <StrictMode>
    <ErrorBoundary>
      <QueryClientProvider client={queryClient}>
        <HomePage />
      </QueryClientProvider>
    </ErrorBoundary>
  </StrictMode>,
);
