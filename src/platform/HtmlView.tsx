import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
  html: string;
  title: string;
}

/** Shows a static page that fills its parent. It runs no script. */
export function HtmlView({ html, title }: HtmlViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      scrollEnabled={false}
      showsVerticalScrollIndicator={false}
      // Android would otherwise scale the text, but not the layout, with the system's font size.
      textZoom={100}
    />
  );
}
