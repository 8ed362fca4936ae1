import {useEffect, useRef, useState} from 'react';
import {Animated, Easing, Keyboard, Pressable, StyleSheet, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useTheme} from '../../theme';
import {DiscardPrompt} from './DiscardPrompt';
import {SheetPanel} from './SheetPanel';

const OPEN_DURATION_MS = 280;
const CLOSE_DURATION_MS = 180;

// A Modal unmounts its children only once the native dismissal has finished. Before that, iOS
// cannot present another modal or a share sheet.
function UnmountListener({onUnmount}) {
  const onUnmountRef = useRef(onUnmount);
  useEffect(() => {
    onUnmountRef.current = onUnmount;
  });
  useEffect(() => () => onUnmountRef.current(), []);
  return null;
}

/**
 * A bottom sheet as tall as its content. `onClose` asks the owner to set `visible` to false, and
 * `onClosed` runs once the sheet has left the screen. With `hasUnsavedEdits`, a dismissal by
 * backdrop, drag or back button asks for confirmation first.
 */
export function Sheet({visible, onClose, onClosed, hasUnsavedEdits = false, footer, ...props}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const sheetRef = useRef(null);
  const isOpenRef = useRef(false);
  const [progress] = useState(() => new Animated.Value(0));
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  if (isDiscardPromptVisible && visible && !hasUnsavedEdits) {
    // A save that was in flight has finished, so nothing is left to discard.
    setIsDiscardPromptVisible(false);
  }

  useEffect(() => {
    if (visible) {
      isOpenRef.current = true;
      sheetRef.current.open();
    } else if (!isOpenRef.current) {
      return undefined;
    }
    Keyboard.dismiss();
    const animation = Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration: visible ? OPEN_DURATION_MS : CLOSE_DURATION_MS,
      easing: visible ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
      useNativeDriver: false,
    });
    animation.start(({finished}) => {
      if (finished && !visible) {
        isOpenRef.current = false;
        sheetRef.current.close();
      }
    });
    return () => animation.stop();
  }, [visible, progress]);

  const requestClose = () => (hasUnsavedEdits ? setIsDiscardPromptVisible(true) : onClose());

  const handleContentUnmount = () => {
    setIsDiscardPromptVisible(false);
    if (!isOpenRef.current) {
      onClosed?.();
    }
  };

  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [windowHeight, 0]});
  // A second tap on a closing sheet would repeat its action.
  const touchStyle = !visible && styles.untouchable;
  const discardPrompt = (
    <DiscardPrompt onDiscard={onClose} onKeepEditing={() => setIsDiscardPromptVisible(false)} />
  );

  // RBSheet animates to a fixed height and its dismissal cannot be intercepted, so its container
  // fills the window and the backdrop and panel are drawn inside it.
  return (
    <RBSheet
      ref={sheetRef}
      openDuration={0}
      closeDuration={0}
      closeOnPressMask={false}
      customStyles={{wrapper: styles.transparent, container: styles.container}}
      customAvoidingViewProps={{behavior: 'padding', keyboardVerticalOffset: -insets.bottom}}
      customModalProps={{
        onRequestClose: requestClose,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}>
      <GestureHandlerRootView style={[styles.root, {paddingTop: insets.top + spacing.xl}]}>
        <UnmountListener onUnmount={handleContentUnmount} />
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            touchStyle,
            {backgroundColor: colors.backdrop, opacity: progress},
          ]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={styles.backdropButton}
          />
        </Animated.View>
        <Animated.View style={[styles.slider, touchStyle, {transform: [{translateY}]}]}>
          <SheetPanel
            footer={isDiscardPromptVisible ? discardPrompt : footer}
            onRequestClose={requestClose}
            {...props}
          />
        </Animated.View>
      </GestureHandlerRootView>
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  transparent: {backgroundColor: 'transparent'},
  container: {height: '100%', backgroundColor: 'transparent'},
  root: {flex: 1, justifyContent: 'flex-end'},
  backdropButton: {flex: 1},
  slider: {flexShrink: 1},
  untouchable: {pointerEvents: 'none'},
});
