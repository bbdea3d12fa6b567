import { useCallback } from 'react';

import { useMember } from '@/session/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectStoredValue, type StoredValue } from '@/store/StoredValues';

export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { values } = useMember();
  const value = useAppSelector((state) => selectStoredValue(state, definition));
  return [value, useCallback((nextValue) => values.set(definition, nextValue), [values, definition])];
}
