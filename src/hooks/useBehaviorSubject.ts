import { useCallback, useSyncExternalStore } from 'react';
import type { BehaviorSubject } from 'rxjs';

/** Returns `select(subject.value)`, and renders again only when that result changes. */
export function useSubjectSelector<Value, Selected>(
  subject: BehaviorSubject<Value>,
  select: (value: Value) => Selected,
): Selected {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = subject.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [subject],
  );
  return useSyncExternalStore(subscribe, () => select(subject.value));
}

export function useBehaviorSubject<Value>(subject: BehaviorSubject<Value>): Value {
  return useSubjectSelector(subject, (value) => value);
}
