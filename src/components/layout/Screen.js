import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useFocusEffect,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useCallback, useContext, useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useThemedStyles} from '../../theme';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {SnackbarOffsetContext} from '../feedback/SnackbarProvider';
import {FontScaleLimit} from '../text/FontScaleLimit';
import {FormScrollView} from './FormScrollView';
import {Header} from './Header';

function useDefaultBackHandler() {
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousScreen = useNavigationState(
    state => state.type === 'stack' && state.routes[0].key !== route.key,
  );
  return hasPreviousScreen ? () => navigation.goBack() : null;
}

function useSnackbarOffset(offset) {
  const setOffset = useContext(SnackbarOffsetContext);
  useFocusEffect(useCallback(() => setOffset(offset), [offset, setOffset]));
}

/**
 * The scaffold of every screen. The back button appears when the stack has a previous screen;
 * `onBack` replaces its handler and null hides it. With `scrollable` false the body has no
 * padding, for lists and web views. `plain` gives a full page in the surface color.
 */
export function Screen({
  title,
  subtitle,
  overline,
  onBack,
  headerLeft,
  headerRight,
  headerBottom,
  offlineMessage,
  footer,
  scrollable = true,
  plain = false,
  hasHeaderBorder = !plain && !headerBottom,
  scrollRef,
  refreshControl,
  contentStyle,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const defaultBackHandler = useDefaultBackHandler();
  const backHandler = onBack === undefined ? defaultBackHandler : onBack;
  const hasHeader = Boolean(title || backHandler || headerLeft || headerRight);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const bodyBottomInset = footer ? 0 : bottomInset;
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarOffset(tabBarHeight + (footer ? footerHeight : bottomInset));

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        plain && styles.surface,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <FontScaleLimit>
        <View
          style={[
            styles.surface,
            hasHeaderBorder && styles.headerBorder,
            {paddingTop: insets.top},
          ]}>
          {hasHeader ? (
            <Header
              title={title}
              subtitle={subtitle}
              overline={overline}
              onBack={backHandler}
              left={headerLeft}
              right={headerRight}
            />
          ) : null}
          {headerBottom}
        </View>
        <OfflineBanner message={offlineMessage} />
      </FontScaleLimit>
      {scrollable ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            plain && styles.plainPadding,
            {paddingBottom: spacing.lg + bodyBottomInset},
            contentStyle,
          ]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, {paddingBottom: bodyBottomInset}, contentStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            plain ? styles.plainPadding : styles.footerBorder,
            {paddingBottom: spacing.md + bottomInset},
          ]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  surface: {backgroundColor: colors.surface},
  body: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  plainPadding: {paddingHorizontal: spacing.xl},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  headerBorder: {borderBottomWidth: 1, borderBottomColor: colors.border},
  footerBorder: {borderTopWidth: 1, borderTopColor: colors.border},
});
