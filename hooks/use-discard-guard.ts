import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** True while the user is being asked whether to discard the edits. */
  isConfirming: boolean;
  discard: () => void;
  keepEditing: () => void;
  /** Goes back without asking, as after a save. */
  leave: () => void;
}

/** Intercepts every way of leaving the screen, including Android Back and the iOS swipe. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because `leave` navigates before the next render could switch the guard off.
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    discard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    leave: () => {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
