import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { MINUTE_MS } from '@/models/calendar';

import { renderPage } from '../page/renderPage';
import { HomePage } from './HomePage';

const queryClient = new QueryClient({
  // A failure is shown at once with "Try again", also while the browser is offline.
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS } },
});

renderPage(
  <QueryClientProvider client={queryClient}>
    <HomePage />
  </QueryClientProvider>,
);
