import { useEffect, useRef, useState } from 'react';
import { BackHandler, Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { reportError } from '../registry';
import type { WebViewProps } from '../types';

const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/;

/** Stays on the origin of `url`; other links open in the system's apps. */
export function NativeWebView({ url, title, onLoad, onError }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (canGoBack) webViewRef.current?.goBack();
      return canGoBack;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  function shouldLoadRequest(request: { url: string }): boolean {
    if (request.url.startsWith(`${new URL(url).origin}/`)) return true;
    if (EXTERNAL_LINK_PATTERN.test(request.url)) Linking.openURL(request.url).catch(reportError);
    return false;
  }

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={title}
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
