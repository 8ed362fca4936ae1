import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

/**
 * Scroll a multiline field into view when the keyboard opens.
 * Give `scrollRef` to the Screen, and `onFieldLayout` to the PromptField.
 */
export function useScrollToField() {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({y: offsetRef.current}),
    );
    return () => subscription.remove();
  }, []);

  const onFieldLayout = event => {
    offsetRef.current = event.nativeEvent.layout.y;
  };

  return {scrollRef, onFieldLayout};
}
