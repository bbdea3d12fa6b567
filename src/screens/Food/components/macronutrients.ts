/** Each macronutrient's field in an item and in the targets. `name` is both its tone and its locale key. */
export const MACRONUTRIENTS = [
  { name: 'protein', field: 'proteinG', targetField: 'proteinTargetG' },
  { name: 'carbs', field: 'carbG', targetField: 'carbTargetG' },
  { name: 'fat', field: 'fatG', targetField: 'fatTargetG' },
] as const;
