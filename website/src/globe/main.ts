import * as z from 'zod';

import { createGlobe } from './createGlobe';
import { listenToHost, postToHost } from './hostBridge';

// The server's Content-Security-Policy forbids the code generation that zod would otherwise try.
z.config({ jitless: true });

const globe = createGlobe(document.body, {
  onReady: () => postToHost({ type: 'ready' }),
  onTap: (eventIds) => postToHost({ type: 'tap', eventIds }),
  onFailure: (reason) => postToHost({ type: 'failure', reason }),
});

listenToHost(globe.applyMessage);
