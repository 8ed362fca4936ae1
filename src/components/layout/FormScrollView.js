import {createContext, useContext, useRef} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {spacing} from '../../theme';

const FocusAreaContext = createContext(null);

/** A view that FormScrollView keeps visible while it holds the focus. The outermost one wins. */
export function FocusArea(props) {
  const setFocusedArea = useContext(FocusAreaContext);
  const viewRef = useRef(null);

  return (
    <View
      ref={viewRef}
      onFocus={() => setFocusedArea?.(viewRef.current)}
      onBlur={() => setFocusedArea?.(null)}
      {...props}
    />
  );
}

/** Return the offset nearest to `viewport.top` that shows `area`, or its top if it is too tall. */
function getRevealingOffset(area, viewport) {
  const minimumOffset = area.top + area.height + spacing.md - viewport.height;
  const maximumOffset = area.top - spacing.sm;
  return Math.max(0, Math.min(Math.max(viewport.top, minimumOffset), maximumOffset));
}

/**
 * A ScrollView that keeps the focused FocusArea above the keyboard. It reacts to its own resize,
 * because Android reports the keyboard before KeyboardAvoidingView has made room to scroll.
 */
export function FormScrollView({ref, onLayout, ...props}) {
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const focusedAreaRef = useRef(null);
  const viewportRef = useRef({top: 0, height: 0});

  const revealFocusedArea = () =>
    focusedAreaRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({y: getRevealingOffset({top, height}, viewportRef.current)}),
    );

  const setFocusedArea = area => {
    focusedAreaRef.current = area;
    if (Keyboard.isVisible()) {
      revealFocusedArea();
    }
  };

  const handleLayout = event => {
    const {height} = event.nativeEvent.layout;
    const hasShrunk = height < viewportRef.current.height;
    viewportRef.current.height = height;
    if (hasShrunk) {
      revealFocusedArea();
    }
    onLayout?.(event);
  };

  return (
    <FocusAreaContext.Provider value={setFocusedArea}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          viewportRef.current.top = event.nativeEvent.contentOffset.y;
        }}
        onLayout={handleLayout}
        {...props}
      />
    </FocusAreaContext.Provider>
  );
}
