import type { BrowserContext } from '@playwright/test';

import { textVariants } from '../../src/theme/tokens';

interface Fiber {
  return: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}

/** As on a phone, icons keep their size. */
function buildScalingRule(property: string, pixelCount: number, fontScale: number): string {
  const selector = `[style*="${property}: ${pixelCount}px"]:not([style*="ionicons"])`;
  return `${selector} { ${property}: calc(${pixelCount}px * var(--font-scale, ${fontScale})) !important }`;
}

/** Runs in the page. react-native-web drops the props that limit a text's scale, so they are read from React. */
function limitTextScales(fontScale: number): void {
  const maxAncestorCount = 6;

  function findProp(element: HTMLElement, name: string): unknown {
    let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let ancestorCount = 0; fiber && ancestorCount < maxAncestorCount; ancestorCount++) {
      if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
      fiber = fiber.return;
    }
    return undefined;
  }

  function limitScale(element: HTMLElement) {
    const maxScale =
      findProp(element, 'allowFontScaling') === false ? 1 : findProp(element, 'maxFontSizeMultiplier');
    let scale = Math.min(fontScale, Number(maxScale ?? fontScale));
    element.style.setProperty('--font-scale', String(scale));
    while (
      findProp(element, 'adjustsFontSizeToFit') &&
      scale > 1 &&
      element.scrollWidth > element.clientWidth
    ) {
      scale -= 0.05;
      element.style.setProperty('--font-scale', String(scale));
    }
  }

  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>('[dir="auto"]').forEach(limitScale),
  ).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Imitates a phone's font scale setting, which has no effect on the pixel sizes of the web build. */
export async function scaleText(context: BrowserContext, fontScale: number): Promise<void> {
  if (fontScale === 1) return;
  const rules = Object.values(textVariants).flatMap(({ fontSize, lineHeight }) => [
    buildScalingRule('font-size', fontSize, fontScale),
    buildScalingRule('line-height', lineHeight, fontScale),
  ]);
  await context.addInitScript((cssText) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets.push(styleSheet);
  }, rules.join('\n'));
  await context.addInitScript(limitTextScales, fontScale);
}
