import {
  decodeHostMessage,
  encodeMessage,
  type GlobeMessage,
  type HostMessage,
} from '@/models/globeMessages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function postToHost(message: GlobeMessage): void {
  const text = encodeMessage(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else if (window.parent !== window) window.parent.postMessage(text, '*');
}

export function listenToHost(onMessage: (message: HostMessage) => void): void {
  function handleEvent(event: Event): void {
    try {
      onMessage(decodeHostMessage((event as MessageEvent<string>).data));
    } catch (error) {
      console.warn('Ignored an invalid host message', error);
    }
  }
  // react-native-webview dispatches on window on iOS, and on document on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', handleEvent);
}
