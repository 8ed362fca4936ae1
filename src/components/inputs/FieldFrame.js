import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';
import {FocusArea} from '../layout/FormScrollView';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';

/** The label above a field, and its error or hint below. */
export function FieldFrame({label, hint, error, children, style}) {
  useAnnouncement(error);
  return (
    <FocusArea style={[styles.frame, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert">
          <Hint icon="alert-circle" color="error">
            {error}
          </Hint>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </FocusArea>
  );
}

export const createFieldBoxStyles = ({colors, radii, sizes}) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  invalidBox: {borderColor: colors.error},
});

const styles = StyleSheet.create({
  frame: {gap: spacing.xs + 2},
});
