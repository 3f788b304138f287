import type { ReactNode } from 'react';

import type { HtmlViewProps } from './HtmlView';

export function HtmlView({ html, title }: HtmlViewProps): ReactNode {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox=""
      scrolling="no"
      tabIndex={-1}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
