import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Button, ErrorState, HeaderIconButton, Screen, useSnackbar} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';

// React Native's URL class does not implement `host`.
const getHost = url => url.split(/[/?#]/)[2];

export function PostingWebViewScreen({route}) {
  const {t} = useTranslation('postings');
  const {url, title} = route.params;
  const {WebView} = useServices();
  const {showSnackbar} = useSnackbar();
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const handleLoadEnd = useCallback(() => setIsLoading(false), []);

  const openInBrowser = () => Linking.openURL(url).catch(() => showSnackbar(t('web.noBrowser')));

  const reloadPage = () => {
    setIsLoading(true);
    setHasFailed(false);
  };

  return (
    <Screen
      scrollable={false}
      title={title || t('web.title')}
      subtitle={getHost(url)}
      offlineMessage={t('web.offlineMessage')}
      headerRight={
        <HeaderIconButton
          icon="open-in-new"
          label={t('web.openInBrowser')}
          onPress={openInBrowser}
        />
      }>
      {hasFailed ? (
        <ErrorState
          title={t('web.failedTitle')}
          message={t('web.failedMessage')}
          onRetry={reloadPage}
          style={styles.error}>
          <Button variant="neutral" label={t('web.openInBrowser')} onPress={openInBrowser} />
        </ErrorState>
      ) : (
        <WebView
          source={{uri: url}}
          onLoadEnd={handleLoadEnd}
          onError={() => setHasFailed(true)}
          style={styles.webView}
        />
      )}
      {isLoading && !hasFailed ? (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label={t('loading')} />
        </View>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  webView: {flex: 1},
  progress: {position: 'absolute', top: 0, left: 0, right: 0},
  error: {paddingHorizontal: spacing.xl},
});
