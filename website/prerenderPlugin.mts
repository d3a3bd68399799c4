import { createServer, type Plugin, type ResolvedConfig, type ViteDevServer } from 'vite';

import type * as StaticMarkup from './src/page/staticMarkup';

function loadStaticMarkup(server: ViteDevServer): Promise<typeof StaticMarkup> {
  return server.ssrLoadModule('/src/page/staticMarkup.tsx') as Promise<typeof StaticMarkup>;
}

/** A build has no dev server to compile the components with, so this starts one without a port. */
async function loadStaticMarkupForBuild(config: ResolvedConfig): Promise<typeof StaticMarkup> {
  const server = await createServer({
    configFile: false,
    root: config.root,
    resolve: { alias: config.resolve.alias },
    optimizeDeps: { noDiscovery: true },
    server: { middlewareMode: true, watch: null, ws: false },
  });
  try {
    return await loadStaticMarkup(server);
  } finally {
    await server.close();
  }
}

/** Renders the parts of each page that never change, so that they show without JavaScript. */
export function createPrerenderPlugin(): Plugin {
  let buildModule: typeof StaticMarkup;
  return {
    name: 'prerender',
    async configResolved(config) {
      if (config.command === 'build') buildModule = await loadStaticMarkupForBuild(config);
    },
    async transformIndexHtml(html, { server }) {
      const { insertStaticMarkup } = server ? await loadStaticMarkup(server) : buildModule;
      return insertStaticMarkup(html);
    },
  };
}
