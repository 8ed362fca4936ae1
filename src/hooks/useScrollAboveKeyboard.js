import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {spacing} from '../theme';

/**
 * Scroll a form to the top when the keyboard opens, so that its button shows with its field.
 * Give `scrollRef` to the Screen and `onFormLayout` to a direct child of it.
 */
export function useScrollAboveKeyboard() {
  const scrollRef = useRef(null);
  const formOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({y: formOffset.current - spacing.md}),
    );
    return () => subscription.remove();
  }, []);

  const onFormLayout = event => {
    formOffset.current = event.nativeEvent.layout.y;
  };
  return {scrollRef, onFormLayout};
}
