import type { FoodRecord, MyFoodRecord } from '@/api/generated';

import { recipeFavouriteJob } from './recipeFavourites';
import { mealPhotoJob } from '../mealPhotos';
import type { RecordType } from '../RecordType';
import type { SyncArea } from '../SyncArea';

export const foodRecords: RecordType<FoodRecord> = {
  name: 'food',
  partitionBy: 'date',
  describe: (entry) => entry.name,
};

export const myFoodRecords: RecordType<MyFoodRecord> = {
  name: 'my_food',
  partitionBy: 'id',
  describe: (myFood) => myFood.name,
};

export const foodArea: SyncArea = {
  recordTypes: [foodRecords, myFoodRecords],
  jobTypes: [mealPhotoJob, recipeFavouriteJob],
};
