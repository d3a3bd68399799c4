import path from 'node:path';

import { defineConfig } from 'vite';

const resolvePath = (relativePath: string): string => path.join(import.meta.dirname, relativePath);

export default defineConfig({
  appType: 'mpa',
  resolve: { alias: { '@': resolvePath('../src') } },
  build: { rolldownOptions: { input: [resolvePath('globe/index.html')] } },
});
