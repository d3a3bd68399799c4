import '@fontsource/montserrat/400.css';
import '@fontsource/montserrat/500.css';
import '@fontsource/montserrat/600.css';
import '@fontsource/montserrat/700.css';
import './base.css';
import './controls.css';

import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { colors } from '@/constants/theme';

import { applyTheme } from './applyTheme';

export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with the id "root"');
  applyTheme();
  createRoot(container).render(
    <StrictMode>
      <meta name="theme-color" content={colors.bar} />
      {page}
    </StrictMode>,
  );
}
