import type { ExportPages } from './printablePages';

let frame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page, so the document gets a frame of its own. */
export const exportPages: ExportPages = async ({ html }) => {
  // Not every browser blocks in print(), so a frame is removed only when the next one is needed.
  frame?.remove();
  const printFrame = document.createElement('iframe');
  frame = printFrame;
  printFrame.name = 'print';
  printFrame.tabIndex = -1;
  printFrame.ariaHidden = 'true';
  printFrame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  printFrame.srcdoc = html;
  await new Promise((resolve) => {
    printFrame.onload = resolve;
    document.body.append(printFrame);
  });
  printFrame.contentWindow?.print();
};
