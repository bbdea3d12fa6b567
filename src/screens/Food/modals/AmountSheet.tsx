import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { createAmount, isAmountValid, listUnitPortions } from '@/utils/food/amount';
import { type FoodItem, shortenName } from '@/utils/food/foodItem';

import { AmountEditor } from '../components/AmountEditor';

interface AmountSheetProps {
  item: FoodItem;
  portions?: FoodItem[];
  submitLabel: string;
  /** Whether a control of `renderControls` holds an unsaved change. */
  hasOtherChanges?: boolean;
  /** Resolves to whether the item was saved. The sheet stays open if it was not. */
  onSubmit: (item: FoodItem) => Promise<boolean>;
  onClose: () => void;
  /** Renders more controls under the amount, given the item as it is now. */
  renderControls?: (item: FoodItem) => ReactNode;
}

export function AmountSheet({
  item,
  portions = listUnitPortions(item),
  submitLabel,
  hasOtherChanges = false,
  onSubmit,
  onClose,
  renderControls,
}: AmountSheetProps): ReactNode {
  const { t } = useTranslation();
  const [initialAmount] = useState(() => createAmount(item));
  const [amount, setAmount] = useState(initialAmount);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');

  async function submit(): Promise<void> {
    setStatus('saving');
    if (await onSubmit(amount.item)) onClose();
    else setStatus('failed');
  }

  const submitButton = (
    <Button
      label={submitLabel}
      disabled={!isAmountValid(amount)}
      loading={status === 'saving'}
      onPress={() => void submit()}
    />
  );

  return (
    <BottomSheet
      visible
      title={shortenName(item.name)}
      onClose={onClose}
      isDirty={hasOtherChanges || amount !== initialAmount}
      footer={submitButton}
    >
      {status === 'failed' && <Notice variant="error" message={t('sync.saveFailed')} />}
      <AmountEditor amount={amount} portions={portions} onChange={setAmount} />
      {renderControls?.(amount.item)}
    </BottomSheet>
  );
}
