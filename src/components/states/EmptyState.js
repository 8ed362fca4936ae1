import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Illustration} from '../illustrations/Illustration';
import {Text} from '../text/Text';

/** `children` are the next actions. */
export function EmptyState({illustration = 'document', title, message, children, style}) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.illustration}>
        <Illustration name={illustration} />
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
  illustration: {alignItems: 'center', marginBottom: spacing.sm},
  actions: {gap: spacing.md, marginTop: spacing.md},
});
