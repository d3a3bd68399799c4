import path from 'node:path';

import { type Connect, defineConfig, type Plugin } from 'vite';

import { createPrerenderPlugin } from './prerenderPlugin.mts';

const API_BASE_URL = process.env.API_BASE_URL || 'http://127.0.0.1:8080';

const resolvePath = (relativePath: string): string => path.join(import.meta.dirname, relativePath);

/** Serves the home page at /e/{eventId} in development, as the Go server does in production. */
function rewriteEventPaths({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use((request, _response, next) => {
    if (request.url?.startsWith('/e/')) request.url = '/index.html';
    next();
  });
}

const eventPathsPlugin: Plugin = {
  name: 'event-paths',
  configureServer: rewriteEventPaths,
  configurePreviewServer: rewriteEventPaths,
};

export default defineConfig({
  appType: 'mpa',
  plugins: [eventPathsPlugin, createPrerenderPlugin()],
  resolve: { alias: { '@': resolvePath('../src') } },
  server: { proxy: { '^/(feed$|days/|events/|search/)': API_BASE_URL } },
  build: {
    // An inlined font subset would be downloaded even by pages that do not use it.
    assetsInlineLimit: 0,
    // The renderer of three.js alone exceeds the default of 500 kB, and cannot be split.
    chunkSizeWarningLimit: 900,
    rolldownOptions: {
      input: {
        home: resolvePath('index.html'),
        about: resolvePath('about/index.html'),
        notFound: resolvePath('404.html'),
        globe: resolvePath('globe/index.html'),
      },
      // The "use client" directives in react-query matter only to React Server Components.
      checks: { moduleLevelDirective: false },
    },
  },
});
