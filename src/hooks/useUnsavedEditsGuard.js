import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Intercept the back button and the back swipe while `hasUnsavedEdits`. Render
 * `<DiscardSheet {...discardSheetProps} />`, and call `allowLeaving()` before navigating away
 * after a save.
 */
export function useUnsavedEditsGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const blockedActionRef = useRef(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({data}) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    blockedActionRef.current = data.action;
    setIsPromptVisible(true);
  });

  const allowLeaving = () => {
    isLeavingAllowedRef.current = true;
  };

  const discardSheetProps = {
    visible: isPromptVisible,
    onClose: () => setIsPromptVisible(false),
    onConfirm: () => {
      allowLeaving();
      setIsPromptVisible(false);
    },
    onClosed: () => {
      if (isLeavingAllowedRef.current) {
        navigation.dispatch(blockedActionRef.current);
      }
    },
  };

  return {discardSheetProps, allowLeaving};
}
