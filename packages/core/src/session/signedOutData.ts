import type {AppModule} from '../app/AppModule';
import {
  listOwners,
  openOwnerStorage,
  type Stores,
} from '../storage/ownerStorage';

export const unsentWorkIn = (stores: Stores, modules: AppModule[]) =>
  modules
    .flatMap(({listUnsent}) => listUnsent?.({stores}) ?? [])
    .filter(({count}) => count > 0);

/** Whose data is on the phone besides the current owner's, and the unsent work in it. */
export async function readSignedOutData(
  modules: AppModule[],
  currentOwner?: string,
) {
  const owners = await listOwners();
  return Promise.all(
    owners
      .filter(owner => owner !== currentOwner)
      .map(async owner => {
        const {stores} = await openOwnerStorage(owner);
        return {owner, unsent: unsentWorkIn(stores, modules)};
      }),
  );
}

export type SignedOutData = Awaited<ReturnType<typeof readSignedOutData>>;
