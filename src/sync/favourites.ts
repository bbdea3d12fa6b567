import { api } from '@/api/generated';
import { i18next } from '@/locales';
import type { AppStore } from '@/store/createStore';

import type { JobType } from './JobType';

export interface FavouriteItem {
  id: string;
  title: string;
}

export interface FavouriteChange<Item> {
  /** The whole list item, so that a favourites list can show it offline. */
  item: Item;
  isFavourite: boolean;
}

export type FavouriteJobType<Item> = JobType<FavouriteChange<Item>>;

interface FavouriteJobOptions<Item> {
  kind: string;
  /** Returns the route that takes PUT to add the favourite and DELETE to remove it. */
  getPath: (id: string) => string;
  /** Writes a change that the server has stored into the cached responses. */
  updateCache: (store: AppStore, change: FavouriteChange<Item>) => void;
}

export function createFavouriteJobType<Item extends FavouriteItem>({
  kind,
  getPath,
  updateCache,
}: FavouriteJobOptions<Item>): FavouriteJobType<Item> {
  return {
    kind,
    async send(change, { http, queryCache, store }) {
      await http.request({ method: change.isFavourite ? 'PUT' : 'DELETE', url: getPath(change.item.id) });
      // A query that started before the request would overwrite the updated cache with the old value.
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
      updateCache(store, change);
      // The job is removed next, so the responses that replace it must be on disk first.
      await queryCache.save();
    },
    describe: ({ item }) => i18next.t('common.favourite', { title: item.title }),
  };
}
