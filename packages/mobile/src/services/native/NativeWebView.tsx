import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { useHardwareBack } from '@/hooks/useHardwareBack';

import { reportError } from '../registry';
import type { WebViewProps } from '../types';

const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/;

/** Stays at or below the path of `url`. Other pages have no link back, so they open in the system's apps. */
export function NativeWebView({ url, title, onLoad, onError }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useHardwareBack(useIsFocused() && canGoBack, () => webViewRef.current?.goBack());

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
