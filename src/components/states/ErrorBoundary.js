import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useThemedStyles} from '../../theme';
import {Button} from '../buttons/Button';
import {ErrorState} from './ErrorState';

function CrashView({onRestart}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <ErrorState title={t('crash.title')} message={t('crash.message')}>
        <Button icon="restart" label={t('crash.restart')} onPress={onRestart} />
      </ErrorState>
    </ScrollView>
  );
}

/** Pass render errors to `onError`, and offer to mount `children` again. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashView onRestart={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

const createStyles = ({colors, spacing}) => ({
  page: {backgroundColor: colors.surface},
  content: {flexGrow: 1, padding: spacing.lg},
});
