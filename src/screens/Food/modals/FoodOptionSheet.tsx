import { type ReactNode, useState } from 'react';

import type { MyFoodRecord } from '@/api/generated';
import { myFoodRecords } from '@/sync/areas/food';
import type { FoodItem } from '@/utils/food/foodItem';

import { AmountSheet } from './AmountSheet';
import { MyFoodSheet } from './MyFoodSheet';
import { EditDeleteButtons } from '../components/EditDeleteButtons';
import type { FoodOption } from '../hooks/useOwnFoods';
import { useRemoveFood } from '../hooks/useRemoveFood';

interface FoodOptionSheetProps {
  option: FoodOption;
  submitLabel: string;
  onPick: (item: FoodItem) => Promise<boolean>;
  onClose: () => void;
}

/** Chooses the amount of a listed food. One of her own foods can also be edited or deleted. */
export function FoodOptionSheet({
  option: { item, portions, myFood },
  submitLabel,
  onPick,
  onClose,
}: FoodOptionSheetProps): ReactNode {
  const removeMyFood = useRemoveFood(myFoodRecords);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <MyFoodSheet myFood={myFood} onClose={onClose} />;

  function deleteMyFood(record: MyFoodRecord): void {
    onClose();
    void removeMyFood(record);
  }

  return (
    <AmountSheet
      item={item}
      portions={portions}
      submitLabel={submitLabel}
      onSubmit={onPick}
      onClose={onClose}
      renderControls={() =>
        myFood && (
          <EditDeleteButtons onEdit={() => setIsEditing(true)} onDelete={() => deleteMyFood(myFood)} />
        )
      }
    />
  );
}
