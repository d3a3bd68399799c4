import { createGlobe } from './createGlobe';
import { listenToHost, postToHost } from './hostBridge';

const globe = createGlobe(document.body, {
  onReady: () => postToHost({ type: 'ready' }),
  onTap: (eventIds) => postToHost({ type: 'tap', eventIds }),
  onFailure: (reason) => postToHost({ type: 'failure', reason }),
});

listenToHost(globe.applyMessage);
