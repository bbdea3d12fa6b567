import { buildEntry, buildFood } from '@test/factories/food';

import { changeGramsText, changePortionCount, createAmount, isAmountValid } from './amount';
import { describeAmount, listPortionItems, normaliseItem } from './foodItem';

const porridge = createAmount(buildEntry());
const banana = createAmount(listPortionItems(buildFood())[0]!);

it('rescales every nutrient when the grams change', () => {
  expect(changeGramsText(porridge, '100').item).toMatchObject({
    grams: 100,
    kcal: 75,
    proteinG: 2.5,
    carbG: 12,
    fatG: 2,
  });
});

it('accumulates no rounding error while a weight is typed digit by digit', () => {
  const amount = ['', '1', '', '2', '20', '200'].reduce(changeGramsText, porridge);

  expect(normaliseItem(amount.item)).toEqual(normaliseItem(porridge.item));
});

it.each(['12,5', ' 12.5 '])('reads the weight %p as 12.5 g', (text) => {
  expect(changeGramsText(porridge, text).item.grams).toBe(12.5);
});

it.each(['', '0', '-5', 'abc', '5001'])('marks the weight %p invalid and keeps the nutrients', (text) => {
  const amount = changeGramsText(porridge, text);

  expect(isAmountValid(amount)).toBe(false);
  expect(amount.item).toBe(porridge.item);
});

it('multiplies a household portion', () => {
  const { item } = changePortionCount(changePortionCount(banana, 0.5), 2);

  expect([describeAmount(item), item.kcal]).toEqual(['2 × medium · 240 g', 216]);
});

it('drops the household portion when a weight is typed', () => {
  expect(describeAmount(changeGramsText(banana, '90').item)).toBe('90 g');
});

it('multiplies an item without a weight in servings', () => {
  const { item } = changePortionCount(createAmount(buildEntry({ grams: null })), 1.5);

  expect([describeAmount(item), item.kcal]).toEqual(['1.5 × serving', 225]);
});
