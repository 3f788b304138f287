import { readFileSync } from 'node:fs';

import { getToday } from '../support/BusinessApi';
import { createLongTextOrder } from '../support/longValues';
import { LOGO_PATH } from '../support/printing';
import { testInOwnBusiness as test } from './fixtures';

test('the public tracking page', async ({ page, api, captureScreen }) => {
  const capturePage = async (name: string, { trackingToken }: { trackingToken: string }) => {
    await page.goto(`/public/track/${trackingToken}`);
    await captureScreen(name);
  };
  const order = await api.createOrder({ deliveryDate: getToday() });
  await capturePage('pickup', order);

  await api.changeStages(order.id, 'washing', 'distribution');
  await capturePage('distribution', order);

  await api.changeStages(order.id, 'delivered');
  await capturePage('delivered', order);

  const longTextOrder = await createLongTextOrder(api);
  await api.call('PATCH', '/business', { data: { name: 'Büyükçekmece Öz Anadolu Halı ve Koltuk Y' } });
  await api.call('PUT', '/business/logo', { data: { image: readFileSync(LOGO_PATH, 'base64') } });
  await capturePage('long-washing', longTextOrder);

  await api.changeStages(longTextOrder.id, 'cancelled');
  await capturePage('cancelled', longTextOrder);

  await capturePage('unknown', { trackingToken: 'A'.repeat(22) });
});
