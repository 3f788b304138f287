import { patchBusiness } from '../../api/business/business.api';
import { patchPriceItem, postPriceItem } from '../../api/priceItems/priceItems.api';
import type { PriceItem, User } from '../../domain/records';
import { foldText } from '../../domain/search';
import { listRecords } from '../../storage/recordQueries';
import type { SqlConnection } from '../../storage/sql';
import { createLocalQuery, createSyncedWrite, localApi, remoteApi } from '../baseApi';

/** The price list in its order, without retired entries. */
async function listPriceItems(connection: SqlConnection): Promise<PriceItem[]> {
  const priceItems = await listRecords(connection, 'priceItems');
  return priceItems.filter(({ active }) => active).sort((left, right) => left.position - right.position);
}

/** Includes deactivated users, whose names remain on past events. */
async function listUsers(connection: SqlConnection): Promise<User[]> {
  const users = await listRecords(connection, 'users');
  return users.sort((left, right) => foldText(left.displayName).localeCompare(foldText(right.displayName)));
}

export const { useListPriceItemsQuery, useListUsersQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listPriceItems: build.query(createLocalQuery(listPriceItems)),
    listUsers: build.query(createLocalQuery(listUsers)),
  }),
});

export const { useUpdateBusinessMutation, useCreatePriceItemMutation, useUpdatePriceItemMutation } =
  remoteApi.injectEndpoints({
    endpoints: (build) => ({
      updateBusiness: build.mutation(createSyncedWrite(patchBusiness)),
      createPriceItem: build.mutation(createSyncedWrite(postPriceItem)),
      updatePriceItem: build.mutation(createSyncedWrite(patchPriceItem)),
    }),
  });
