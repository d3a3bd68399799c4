import { type ComponentRef, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/constants/theme';
import type { GlobeViewProps } from '@/hooks/useServices';

const MAX_RESTART_COUNT = 2;

export function GlobeWebView({ ref, url, onMessage, onError }: GlobeViewProps): ReactNode {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const [restartCount, setRestartCount] = useState(0);
  const { origin } = new URL(url);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => webViewRef.current?.postMessage(text),
  }));

  // Android reports the sender of a message as a bare origin.
  function hasGlobeOrigin(otherUrl: string): boolean {
    return otherUrl === origin || otherUrl.startsWith(`${origin}/`);
  }

  // A WebView whose content process has ended stays blank until it is mounted again.
  function restartWebView(): void {
    if (restartCount < MAX_RESTART_COUNT) setRestartCount(restartCount + 1);
    else onError(`content process ended after ${MAX_RESTART_COUNT} restarts`);
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      testID="globe-web-view"
      source={{ uri: url }}
      style={styles.webView}
      // originWhitelist matches by prefix and opens what it rejects in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => hasGlobeOrigin(request.url)}
      // With a handler present, neither platform opens a new window by itself.
      onOpenWindow={() => undefined}
      onMessage={({ nativeEvent }) => {
        if (hasGlobeOrigin(nativeEvent.url)) onMessage(nativeEvent.data);
      }}
      onError={({ nativeEvent }) => onError(nativeEvent.description)}
      onHttpError={({ nativeEvent }) => onError(`HTTP status ${nativeEvent.statusCode}`)}
      onRenderProcessGone={restartWebView}
      onContentProcessDidTerminate={restartWebView}
      thirdPartyCookiesEnabled={false}
      fraudulentWebsiteWarningEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: colors.screen },
});
