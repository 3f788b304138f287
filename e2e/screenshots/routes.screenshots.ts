import { BusinessApi } from '../support/BusinessApi';
import { createDelivery, createPickup, locatePlant, VISITS } from '../support/routes';
import { expect, getSampleCredentials, test } from './fixtures';

test('planning in the office', async ({ page, t, openApp, captureScreen }) => {
  await openApp('routes');
  await expect(page.getByTestId('stop-sequence')).toBeVisible();
  await captureScreen('plan');

  await page.getByRole('button', { name: t('optimiser.optimise') }).click();
  await expect(page.getByText(t('optimiser.saved', { distance: '\n' }).split('\n')[1])).toBeVisible();
  await page.getByRole('button', { name: t('stops.reorder') }).click();
  await page.getByRole('switch', { name: t('planning.endAtPlant') }).scrollIntoViewIfNeeded();
  await captureScreen('plan-reorder');

  await page.getByRole('button', { name: t('startPoint.title') }).click();
  await page.getByLabel(t('startPoint.search')).fill('moda cd');
  await expect(page.getByRole('button', { name: 'Moda Cd. 14/3' })).toBeVisible();
  await captureScreen('start-point');
});

test('a saved route', async ({ page, t, openApp, captureScreen }) => {
  await openApp('routes', getSampleCredentials('driver'));
  await page.getByRole('button', { name: t('routes.states.draft') }).click();
  await expect(page.getByRole('heading', { name: t('routes.titles.delivery') })).toBeVisible();
  await captureScreen('saved-route');
});

test('driving', async ({ page, request, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openApp('routes', api.credentials);
  await expect(page.getByText(t('planning.emptyTitles.mixed'))).toBeVisible();
  await captureScreen('empty');

  await locatePlant(api);
  await createDelivery(api, VISITS.murat, 2);
  await createDelivery(api, { ...VISITS.ayse, directions: 'Eczanenin üstü, 3. kat.' }, 3);
  await createPickup(api, VISITS.elif, { items: [{ widthCm: null, lengthCm: null }] });
  await createDelivery(api, { ...VISITS.ismail, name: 'Abdurrahman Muhammed Karaosmanoğlu Şahin' });
  await createPickup(api, VISITS.sevgi);
  await pressButton(t('stops.addLocationFor', { name: VISITS.sevgi.name }));
  await page.getByRole('radio', { name: t('locations.pin') }).click();
  await page.getByLabel(t('locations.pinMap')).click({ position: { x: 200, y: 100 } });
  await captureScreen('location');
  await pressButton(t('common.remove'));
  await pressButton(t('common.close'));

  await pressButton(t('routes.start'));
  await page.getByRole('checkbox', { name: VISITS.murat.name }).first().click();
  await expect(page.getByText(t('loadCheck.loaded'), { exact: true })).toBeVisible();
  await captureScreen('load-check');
  await pressButton(t('routes.start'));
  await captureScreen('leave-behind');
  await pressButton(t('loadCheck.startAnyway'));

  await pressButton(t('driving.done'));
  await captureScreen('missing-carpet');
  await pressButton(t('driving.handOverLoaded'));
  await expect(page.getByText(t('driving.deliverUnpaid'))).toBeVisible();
  await captureScreen('payment');
  await pressButton(t('driving.deliverUnpaid'));
  await expect(page.getByText('Eczanenin üstü')).toBeVisible();
  await captureScreen('driving');

  await pressButton(t('driving.skip'));
  await page.getByRole('radio', { name: t('skipStop.reasons.notHome') }).click();
  await captureScreen('skip');
  await pressButton(t('skipStop.confirm'));

  await createPickup(
    api,
    { ...VISITS.elif, name: 'Can Özdemir', lat: 40.99, lng: 29.07 },
    { driverId: api.tokens.user.id },
  );
  await expect(page.getByText(t('driving.newStops', { count: 1 }))).toBeVisible();
  await captureScreen('new-stop');
  await pressButton(t('driving.done'));
  await captureScreen('pickup');
  await pressButton(t('common.close'));

  await pressButton(t('driving.allStops'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('progress');
});
