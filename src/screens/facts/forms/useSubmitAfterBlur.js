import {useEffect, useRef, useState} from 'react';

/**
 * A TagInput adds its typed text on blur, and a phone does not blur an input when a button is
 * pressed. `submit` blurs a focused input that was registered through `blurProps`, then submits.
 */
export function useSubmitAfterBlur({submitForm}) {
  const inputsRef = useRef({});
  const isAwaitingBlurRef = useRef(false);
  const [submitCount, setSubmitCount] = useState(0);
  const requestSubmit = () => setSubmitCount(count => count + 1);

  // An effect runs after the form has rendered the added tag.
  useEffect(() => {
    if (submitCount > 0) {
      submitForm();
    }
  }, [submitCount, submitForm]);

  const submit = () => {
    const focusedInput = Object.values(inputsRef.current).find(input => input?.isFocused());
    isAwaitingBlurRef.current = Boolean(focusedInput);
    if (focusedInput) {
      focusedInput.blur();
    } else {
      requestSubmit();
    }
  };
  const registerInput = name => input => {
    inputsRef.current[name] = input;
  };
  const onBlur = () => {
    if (isAwaitingBlurRef.current) {
      isAwaitingBlurRef.current = false;
      requestSubmit();
    }
  };

  return {submit, blurProps: {registerInput, onBlur}};
}
