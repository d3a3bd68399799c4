import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import type { GlobeViewProps } from '@/hooks/useServices';

/** An iframe in place of the phone's WebView. */
export function GlobeFrame({ ref, url, onMessage }: GlobeViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text, new URL(url).origin),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(String(event.data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} title="Globe" src={url} style={{ flex: 1, border: 0 }} />;
}
