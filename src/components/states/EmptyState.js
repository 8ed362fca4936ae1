import {StyleSheet, View} from 'react-native';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {spacing} from '../../theme';
import {Illustration} from '../illustrations/Illustration';
import {Text} from '../text/Text';

const COMPACT_ILLUSTRATION_SIZE = 88;

/** `children` are the next actions. */
export function EmptyState({illustration = 'document', title, message, children, style}) {
  const {isShort} = useWindowSizeClass();
  return (
    <View style={[styles.container, isShort && styles.compactContainer, style]}>
      <View style={styles.illustration}>
        <Illustration name={illustration} size={isShort ? COMPACT_ILLUSTRATION_SIZE : undefined} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  compactContainer: {paddingVertical: spacing.xs},
  illustration: {alignItems: 'center', marginBottom: spacing.sm},
  actions: {gap: spacing.md, marginTop: spacing.md},
});
