import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Waits until the open order is on the device, and then disconnects the browser. */
export async function goOffline(page: Page, t: TFunction): Promise<void> {
  await expect(page.getByRole('progressbar', { name: t('common.stage') })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('sync.offline'), exact: true })).toBeVisible();
}

/** Records a cash payment on the open order, and waits until it is in the queue. */
export async function takePayment(page: Page, t: TFunction, amount: string): Promise<void> {
  await page.getByRole('button', { name: t('paymentSheet.title'), exact: true }).click();
  const amountField = page.getByRole('dialog').getByRole('textbox').first();
  await amountField.fill(amount);
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(amountField).toBeHidden();
}
