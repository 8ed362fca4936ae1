import {createContext, useCallback, useContext, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../locales';
import {radii, sizes, spacing} from '../../theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const SnackbarContext = createContext(null);

/** Sets the distance from the window's bottom edge that the snackbar must leave uncovered. */
export const SnackbarOffsetContext = createContext(null);

export function SnackbarProvider({children}) {
  const {t} = useTranslation();
  const [snackbar, setSnackbar] = useState({key: 0, isVisible: false});
  const [bottomOffset, setBottomOffset] = useState(0);
  useAnnouncement(snackbar.isVisible ? snackbar.message : null);

  const showSnackbar = useCallback(
    (message, {onUndo, action = onUndo && {label: t('undo'), onPress: onUndo}} = {}) =>
      setSnackbar(({key}) => ({key: key + 1, isVisible: true, message, action})),
    [t],
  );
  const hideSnackbar = useCallback(
    () => setSnackbar(current => ({...current, isVisible: false})),
    [],
  );
  const controls = useMemo(
    () => ({
      showSnackbar,
      hideSnackbar,
      showError: error => showSnackbar(getErrorMessage(error)),
    }),
    [showSnackbar, hideSnackbar],
  );

  return (
    <SnackbarContext.Provider value={controls}>
      <SnackbarOffsetContext.Provider value={setBottomOffset}>
        {children}
      </SnackbarOffsetContext.Provider>
      {snackbar.message ? (
        <Snackbar
          key={snackbar.key}
          visible={snackbar.isVisible}
          action={snackbar.action && {...snackbar.action, contentStyle: styles.action}}
          duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={hideSnackbar}
          wrapperStyle={[styles.wrapper, {bottom: bottomOffset}]}
          style={styles.snackbar}>
          {snackbar.message}
        </Snackbar>
      ) : null}
    </SnackbarContext.Provider>
  );
}

/** Return `{showSnackbar(message, {onUndo?, action?}), showError(error), hideSnackbar()}`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

const styles = StyleSheet.create({
  wrapper: {paddingBottom: 0},
  action: {minHeight: sizes.touchTarget},
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radii.card},
});
