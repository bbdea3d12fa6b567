import { useMember } from '@/session/hooks';
import type { FavouriteItem, FavouriteJobType } from '@/sync/favourites';

import { useJobs } from './useJobs';
import { useSave } from './useSave';

export interface QueuedFavourites<Item> {
  /** Returns the queued value for `id`, or undefined when the server's value applies. */
  getQueuedValue: (id: string) => boolean | undefined;
  /** The items that are queued as favourites, newest first. */
  addedItems: Item[];
}

/** Returns the favourite changes that the server has not yet stored. */
export function useQueuedFavourites<Item extends FavouriteItem>(
  type: FavouriteJobType<Item>,
): QueuedFavourites<Item> {
  const changes = useJobs(type).flatMap(({ payload, rejection }) => (rejection ? [] : payload));
  return {
    getQueuedValue: (id) => changes.find(({ item }) => item.id === id)?.isFavourite,
    addedItems: changes.flatMap(({ item, isFavourite }) => (isFavourite ? item : [])).reverse(),
  };
}

/** Returns a function that queues a change, replacing an earlier queued change of the same item. */
export function useSetFavourite<Item extends FavouriteItem>(
  type: FavouriteJobType<Item>,
): (item: Item, isFavourite: boolean) => void {
  const { jobs, services } = useMember();
  const save = useSave();
  return (item, isFavourite) => {
    services.haptics.play('tap');
    void save(jobs.enqueue(type, `${type.kind}/${item.id}`, { item, isFavourite }));
  };
}
