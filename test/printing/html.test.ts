import type { Block } from '../../src/printing/document';
import { renderHtml } from '../../src/printing/html';

function renderPages(pages: Block[][], title = 'Receipt') {
  return renderHtml({ paperMm: 58, logo: null, pages }, title);
}

test('markup in a name or title stays text', () => {
  const { html } = renderPages([[{ type: 'text', text: '<script>alert(1)</script>' }]], '</title><img>');

  expect(html).toContain('&#60;script&#62;alert(1)&#60;/script&#62;');
  expect(html).not.toMatch(/<script|<img/);
});

test('letters that a thermal printer lacks are kept', () => {
  expect(renderPages([[{ type: 'text', text: 'Ayşe Иванова' }]]).html).toContain('>Ayşe Иванова<');
});

test('the page is as wide as the paper and as tall as the longest page', () => {
  const rendered = renderPages([[{ type: 'rule' }], [{ type: 'text', text: 'one\ntwo\nthree\nfour' }]]);

  expect(rendered).toMatchObject({ pageWidthMm: 58, pageHeightMm: 25 });
  expect(rendered.html).toContain('size: 58mm 25mm');
});
