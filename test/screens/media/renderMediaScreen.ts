import type { ComponentType } from 'react';

import type { Order } from '../../../src/domain/records';
import { flushLocalData } from '../../support/interactions';
import { FakeMediaDevice, serveMedia } from '../../support/media';
import { buildCustomer } from '../../support/records';
import { renderScreen, type RenderScreenOptions } from '../../support/renderScreen';

export async function renderMediaScreen(
  Component: ComponentType,
  order: Order,
  options: RenderScreenOptions = {},
) {
  const mediaDevice = new FakeMediaDevice();
  const app = await renderScreen(Component, {
    records: { customers: [buildCustomer()], orders: [order] },
    dependencies: { mediaDevice },
    ...options,
    params: { orderId: order.id, ...options.params },
    setUpServer(server) {
      serveMedia(server, order);
      options.setUpServer?.(server);
    },
  });
  await flushLocalData();
  return { ...app, mediaDevice };
}
