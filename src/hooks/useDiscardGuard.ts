import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { navigateBack } from './navigateBack';
import { getDiscardConfirmation, useConfirm } from './useFeedback';

/**
 * Asks before the route is left while `isDirty`. Returns `leaveScreen`, which leaves without the
 * question after a save: back by default, or through the given `navigate`.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await requestConfirmation(getDiscardConfirmation()))) {
      // `dispatch` would name this route as the source, which a parent navigator cannot find.
      navigation.dispatch({ source: undefined, ...data.action });
    }
  });

  return function leaveScreen(navigate = navigateBack) {
    // A second tap on Save during the transition would also leave the screen below.
    if (isLeaveAllowedRef.current) return;
    isLeaveAllowedRef.current = true;
    navigate();
  };
}
