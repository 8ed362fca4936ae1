import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useThemedStyles} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {FormScrollView} from '../layout/FormScrollView';
import {FontScaleLimit} from '../text/FontScaleLimit';
import {Text} from '../text/Text';

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 80;

/** The visible part of a Sheet: a draggable header, a scrolling body and a pinned footer. */
export function SheetPanel({title, headerRight, footer, onRequestClose, contentStyle, children}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(bodyHeight);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate: ({translationY}) => {
      if (translationY > DRAG_CLOSE_DISTANCE) {
        onRequestClose();
      }
      Animated.timing(dragOffset, {toValue: 0, duration: 300, useNativeDriver: false}).start();
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onRequestClose}
      style={[
        styles.panel,
        {paddingBottom: insets.bottom + spacing.sm, transform: [{translateY: dragOffset}]},
      ]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <FontScaleLimit>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {headerRight}
            </FontScaleLimit>
            <IconButton icon="close" label={t('close')} onPress={onRequestClose} />
          </View>
        </View>
      </GestureDetector>
      <FormScrollView
        alwaysBounceVertical={false}
        onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.body}
        contentContainerStyle={[styles.content, contentStyle]}>
        {/* A sheet that a screen's footer opens would otherwise inherit its limit. */}
        <FontScaleLimit isLimited={false}>{children}</FontScaleLimit>
      </FormScrollView>
      {footer ? (
        <View style={[styles.footer, isScrollable && styles.dividedFooter]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      ) : null}
    </Animated.View>
  );
}

const createStyles = ({colors, radii, sizes}) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  title: {flex: 1},
  body: {flexGrow: 0},
  content: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: {borderTopColor: colors.border},
});
