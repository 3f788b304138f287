import { BusinessApi } from '../support/BusinessApi';
import { pressButton } from '../support/buttons';
import { holdRequests } from '../support/heldRequests';
import { LARGE_AMOUNT_ITEMS, LONG_NAME } from '../support/longValues';
import { createDelivery, createPickup, locatePlant, VISITS } from '../support/routes';
import { addStaffMember } from '../support/staff';
import { expect, getSampleCredentials, test } from './fixtures';
import { endTrial } from './trial';

const CHANGES_URL = '**/sync/changes*';

test('planning in the office', async ({ page, t, openApp, captureScreen }) => {
  await openApp('routes', getSampleCredentials('callcenter'));
  await expect(page.getByTestId('stop-sequence')).toBeVisible();
  await captureScreen('plan');

  await page.getByRole('button', { name: t('planning.neighbourhoods') }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('neighbourhoods');
  await pressButton(page, t('planning.showAll'));
  await pressButton(page, t('planning.chooseDriver'));
  await captureScreen('driver');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('optimiser.optimise'));
  await expect(page.getByText(t('optimiser.saved', { distance: '\n' }).split('\n')[1])).toBeVisible();
  await pressButton(page, t('stops.reorder'));
  await page.getByRole('switch', { name: t('planning.endAtPlant') }).scrollIntoViewIfNeeded();
  await captureScreen('plan-reorder');

  await page.getByRole('button', { name: t('startPoint.title') }).click();
  await pressButton(page, t('locations.useMyPosition'));
  await expect(page.getByText(t('locations.positionDenied'))).toBeVisible();
  await captureScreen('start-point-denied');
  await page.getByLabel(t('startPoint.search')).fill('zzz');
  await expect(page.getByText(t('startPoint.noMatch'))).toBeVisible();
  await captureScreen('start-point-no-results');
  await page.getByLabel(t('startPoint.search')).fill('moda cd');
  await expect(page.getByRole('button', { name: 'Moda Cd. 14/3' })).toBeVisible();
  await captureScreen('start-point');
});

test('a saved route, after the trial', async ({ page, t, openApp, captureScreen }) => {
  await endTrial(page);
  await openApp('routes', getSampleCredentials('driver'));
  await page.getByRole('button', { name: t('routes.states.draft') }).click();
  await expect(page.getByRole('heading', { name: t('routes.titles.delivery') })).toBeVisible();
  await captureScreen('saved-route-read-only');
});

test('a first plan', async ({ page, context, request, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request);
  const failRequests = await holdRequests(page, CHANGES_URL);
  await openApp('routes', api.credentials);
  await expect(page.getByRole('heading', { name: t('tabs.routes') })).toBeVisible();
  await captureScreen('loading');
  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('error');
  await page.unroute(CHANGES_URL);
  await page.reload();
  await expect(page.getByText(t('planning.emptyTitles.mixed'))).toBeVisible();
  await captureScreen('empty');

  await locatePlant(api);
  for (const visit of [VISITS.murat, VISITS.ayse, VISITS.sevgi]) await createPickup(api, visit);
  await pressButton(page, t('stops.addLocationFor', { name: VISITS.sevgi.name }));
  // This chip loads last, and moves the others.
  await expect(page.getByRole('button', { name: t('locations.useCentre', VISITS.sevgi) })).toBeVisible();
  await page.getByRole('radio', { name: t('locations.pin') }).click();
  await page.getByLabel(t('locations.pinMap')).click({ position: { x: 200, y: 100 } });
  await captureScreen('location');
  await pressButton(page, t('common.save'));

  await context.setOffline(true);
  await pressButton(page, t('optimiser.optimise'));
  await expect(page.getByText(t('optimiser.offline'))).toBeVisible();
  await captureScreen('plan-offline');
});

test('driving', async ({ page, context, request, t, openApp, captureScreen }) => {
  test.slow();
  const api = await BusinessApi.register(request);
  const driver = await addStaffMember(api, 'field');
  const assignment = { driverId: driver.id };
  const expectStop = (name: string) => expect(page.getByTestId('current-stop')).toContainText(name);
  // A toast that fades out during a capture fails the contrast check.
  const waitForToastToClose = (text: string) => expect(page.getByText(text)).toBeHidden();
  await locatePlant(api);
  await createDelivery(api, VISITS.murat, 2, assignment);
  await createDelivery(api, { ...VISITS.ayse, name: LONG_NAME, directions: 'Eczanenin üstü, 3. kat.' }, 1, {
    ...assignment,
    items: LARGE_AMOUNT_ITEMS.map((item) => ({ ...item, status: 'ready' })),
  });
  await createPickup(api, VISITS.elif, { ...assignment, items: [{}, { widthCm: null, lengthCm: null }] });
  await openApp('routes', driver.credentials);
  await expect(page.getByText(VISITS.elif.name)).toBeVisible();

  await pressButton(page, t('routes.start'));
  await page.getByRole('checkbox', { name: VISITS.murat.name }).first().click();
  await expect(page.getByText(t('loadCheck.loaded'), { exact: true })).toBeVisible();
  await captureScreen('load-check');
  await pressButton(page, t('routes.start'));
  await captureScreen('leave-behind');
  await pressButton(page, t('loadCheck.startAnyway'));
  await expectStop(VISITS.murat.name);
  await captureScreen('driving');

  await pressButton(page, t('driving.done'));
  await captureScreen('missing-carpet');
  await pressButton(page, t('driving.scopes.loadedItems'));
  await expect(page.getByText(t('driving.deliverUnpaid'))).toBeVisible();
  await captureScreen('payment');
  await page.getByRole('button', { name: t('paymentSheet.recordAmount', { amount: '' }).trim() }).click();
  await expectStop(LONG_NAME);
  await createPickup(api, { ...VISITS.ismail, name: 'Can Özdemir' }, assignment);
  await expect(page.getByText(t('driving.newStops', { count: 1 }))).toBeVisible();
  await waitForToastToClose(t('paymentSheet.recorded', { amount: '' }).trim());
  await captureScreen('new-stop-long-text');
  await pressButton(page, t('driving.acknowledge'));

  await context.setOffline(true);
  await pressButton(page, t('driving.skip'));
  await page.getByRole('radio', { name: t('skipStop.reasons.notHome') }).click();
  await captureScreen('skip');
  await pressButton(page, t('skipStop.confirm'));
  await expectStop(VISITS.elif.name);
  await pressButton(page, t('driving.done'));
  await captureScreen('pickup');
  await pressButton(page, t('driving.confirmPickup', { items: t('orders.itemCount.carpet', { count: 2 }) }));
  await expectStop('Can Özdemir');
  await waitForToastToClose(t('driving.stopDone', { name: VISITS.elif.name }));
  await captureScreen('driving-offline');

  await pressButton(page, t('driving.allStops'));
  await page.getByRole('button', { name: 'Can Özdemir' }).last().click();
  await captureScreen('stop-actions');
  await pressButton(page, t('stops.remove'));
  await expect(page.getByText(t('stops.statuses.removed'))).toBeVisible();
  await captureScreen('progress');
  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('driving.heldCash'))).toBeVisible();
  await captureScreen('finish');
});
