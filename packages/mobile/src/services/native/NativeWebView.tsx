import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { reportError } from '../registry';
import type { WebViewProps } from '../types';

const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/;

/** Stays at or below the path of `url`. Other pages have no link back, so they open in the system's apps. */
export function NativeWebView({ url, title, onLoad, onError }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const handlesBackPress = useIsFocused() && canGoBack;

  useEffect(() => {
    if (!handlesBackPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackPress]);

  function shouldLoadRequest(request: { url: string }): boolean {
    if (toDirectoryUrl(request.url).startsWith(toDirectoryUrl(url))) return true;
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

/** Replaces the query and the fragment with a trailing slash. */
function toDirectoryUrl(url: string): string {
  return url.replace(/\/?([?#].*)?$/, '/');
}
