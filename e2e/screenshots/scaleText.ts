import type { BrowserContext } from '@playwright/test';

import { textVariants } from '../../src/theme/tokens';

/** As on a phone, icons keep their size. */
function buildScalingRule(property: string, pixelCount: number, fontScale: number): string {
  const selector = `[style*="${property}: ${pixelCount}px"]:not([style*="ionicons"])`;
  return `${selector} { ${property}: ${pixelCount * fontScale}px !important }`;
}

/** Imitates a phone's font scale setting, which has no effect on the pixel sizes of the web build. */
export async function scaleText(context: BrowserContext, fontScale: number): Promise<void> {
  const rules = Object.values(textVariants).flatMap(({ fontSize, lineHeight }) => [
    buildScalingRule('font-size', fontSize, fontScale),
    buildScalingRule('line-height', lineHeight, fontScale),
  ]);
  await context.addInitScript((cssText) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets.push(styleSheet);
  }, rules.join('\n'));
}
