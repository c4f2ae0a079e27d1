import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  isConfirming: boolean;
  /** Leaves the screen without asking. */
  closeScreen: () => void;
  discardChanges: () => void;
  keepEditing: () => void;
}

/** Intercepts a swipe down or Android back while there are unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => {
    Keyboard.dismiss();
    // Android back closes the confirmation if it is already open.
    const isBackFromConfirmation = blockedAction !== null && data.action.type === 'GO_BACK';
    setBlockedAction(isBackFromConfirmation ? null : data.action);
  });

  // Navigating in an effect lets usePreventRemove see isClosing first.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    isConfirming: blockedAction !== null,
    closeScreen: () => setIsClosing(true),
    discardChanges: () => blockedAction && navigation.dispatch(blockedAction),
    keepEditing: () => setBlockedAction(null),
  };
}
