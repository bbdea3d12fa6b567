import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** Spread onto a `DiscardDialog`. */
  dialogProps: { visible: boolean; onDiscard: () => void; onKeepEditing: () => void };
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is removed, by button, gesture or Android back, while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    dialogProps: {
      visible: blockedAction !== null,
      onDiscard() {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
      onKeepEditing: () => setBlockedAction(null),
    },
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
