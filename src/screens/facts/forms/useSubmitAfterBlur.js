import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * A TagInput adds its typed text on blur, and a phone does not blur an input when a button is
 * pressed. `submit` blurs the input inside the view that has `focusProps`, then submits `form`.
 */
export function useSubmitAfterBlur({submitForm}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isSubmitRequested, setIsSubmitRequested] = useState(false);

  useEffect(() => {
    if (isSubmitRequested && !isFocused) {
      setIsSubmitRequested(false);
      submitForm();
    }
  }, [isSubmitRequested, isFocused, submitForm]);

  return {
    focusProps: {onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false)},
    submit: () => {
      setIsSubmitRequested(true);
      Keyboard.dismiss();
    },
  };
}
