import {ScrollView} from 'react-native';
import {Logo, QueryState, Skeleton} from '../../components';
import {useThemedStyles} from '../../theme';

/** Shown when a session exists but its account is not in the cache. */
export function AccountLoadingScreen({accountQuery}) {
  const styles = useThemedStyles(createStyles);
  const skeleton = (
    <Skeleton style={styles.logo}>
      <Logo size={72} />
    </Skeleton>
  );
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <QueryState query={accountQuery} skeleton={skeleton} />
    </ScrollView>
  );
}

const createStyles = ({colors, spacing}) => ({
  page: {backgroundColor: colors.surface},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
  logo: {alignItems: 'center'},
});
