import type { WebViewProps } from '@/services/types';

export function PreviewWebView({ url, title, onLoad, onError }: WebViewProps) {
  return <iframe src={url} title={title} onLoad={onLoad} onError={onError} style={{ flex: 1, border: 0 }} />;
}
