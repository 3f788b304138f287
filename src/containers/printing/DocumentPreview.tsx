import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HtmlView } from '../../platform/HtmlView';
import type { PrintDocument } from '../../printing/document';
import { renderHtml } from '../../printing/html';
import { shadows } from '../../theme';

const POINTS_PER_MM = 3.8;

/** The first page of `document`, as a strip of paper. */
export function DocumentPreview({ document }: { document: PrintDocument }): ReactNode {
  const { t } = useTranslation();
  const title = t('printing.preview');
  const { html, pageWidthMm, pageHeightMm } = useMemo(
    () => renderHtml({ ...document, pages: document.pages.slice(0, 1) }, title),
    [document, title],
  );

  return (
    <View className="items-center rounded-card bg-inset p-3">
      <View style={{ maxWidth: pageWidthMm * POINTS_PER_MM }} className="w-full">
        <View
          style={[shadows.control, { aspectRatio: pageWidthMm / pageHeightMm, pointerEvents: 'none' }]}
          className="w-full bg-white"
        >
          <HtmlView html={html} title={title} />
        </View>
      </View>
    </View>
  );
}
