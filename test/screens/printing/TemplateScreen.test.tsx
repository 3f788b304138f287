import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LabelTemplateScreen, ReceiptTemplateScreen } from '../../../src/screens/printing/TemplateScreen';
import { HttpError } from '../../support/FakeServer';
import { fillFields, pressControl } from '../../support/interactions';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';

function getPreviewHtml() {
  return screen.getByLabelText('Preview').props.source.html;
}

test('the preview follows each edit', async () => {
  await renderScreen(LabelTemplateScreen);
  expect(getPreviewHtml()).toContain('Moda Halı Yıkama');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Business name' }));
  fireEvent.press(screen.getByRole('tab', { name: '80 mm' }));
  fillFields({ 'Footer text': 'Kuru tutun' });

  expect(getPreviewHtml()).not.toContain('Moda Halı Yıkama');
  expect(getPreviewHtml()).toContain('size: 80mm');
  expect(getPreviewHtml()).toContain('Kuru tutun');
});

test('saving sends the edited template and goes back', async () => {
  const templates = [
    { id: 'receipt', type: 'receipt', paperMm: 80, fields: ['qrCode'], footerText: 'Thanks' },
  ];
  const { server, getCurrentRouteName } = await renderScreen(ReceiptTemplateScreen, {
    records: { templates },
  });
  server.on('PUT /templates/receipt', () => ({}));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Logo' }));

  await pressControl('Save');

  await waitFor(() => expect(getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME));
  expect(server.getRequests('PUT /templates/receipt')[0].body).toEqual({
    paperMm: 80,
    fields: ['logo', 'qrCode'],
    footerText: 'Thanks',
  });
});

test('a failed save shows its cause and keeps the edits', async () => {
  const { server } = await renderScreen(LabelTemplateScreen);
  server.on('PUT /templates/label', () => Promise.reject(new HttpError(403, 'not_allowed')));
  fillFields({ 'Footer text': 'Kuru tutun' });

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Not allowed');
  expect(screen.getByLabelText('Footer text')).toHaveDisplayValue('Kuru tutun');
});

test('leaving with an edit asks first', async () => {
  await renderScreen(LabelTemplateScreen);
  fillFields({ 'Footer text': 'Kuru tutun' });

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shown fields that the business has not filled in are named', async () => {
  await renderScreen(ReceiptTemplateScreen, { business: { phone: '+902160000000' } });

  expect(screen.getByText('Prints once you add it: Logo, Business address')).toBeOnTheScreen();
});

test('the editor waits for the first pull, which may bring a saved template', async () => {
  await renderScreen(LabelTemplateScreen, {
    setUpServer: (server) =>
      server.on('GET /sync/changes', () => Promise.reject(new HttpError(503, 'service_unavailable'))),
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('offline, saving is disabled', async () => {
  await renderScreen(LabelTemplateScreen, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('after the trial, only the preview is shown', async () => {
  await renderScreen(LabelTemplateScreen, { business: { trialEndsAt: '2020-01-01T00:00:00Z' } });

  expect(getPreviewHtml()).toContain('1000-1');
  expect(screen.queryByRole('checkbox')).toBeNull();
});
