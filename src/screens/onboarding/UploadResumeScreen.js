import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isTransientError} from '../../api';
import {Button, Screen, useSnackbar} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorMessage} from '../../locales';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useFactsQuery, useUploadResumeMutation} from '../../queries/facts';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import {hasEntries} from '../facts/cards/cardModel';
import {FeatureRow} from './FeatureRow';
import {PageHeading} from './PageHeading';
import {PasteResumeSheet} from './PasteResumeSheet';
import {FilePickerPanel, UploadFailurePanel, UploadProgressPanel} from './UploadPanel';

export function UploadResumeScreen({navigation}) {
  const {t} = useTranslation('onboarding');
  const {documentPicker} = useServices();
  const {showSnackbar} = useSnackbar();
  const isOnline = useIsOnline();
  const isOnboarded = useAccountQuery().data?.isOnboarded;
  const {data: factBase} = useFactsQuery();
  const upload = useUploadResumeMutation();
  const [progress, setProgress] = useState(0);
  const [isPasteVisible, setIsPasteVisible] = useState(false);
  const file = upload.variables?.file;

  const handleImported = ({addedCount, differences}) => {
    upload.reset();
    if (!isOnboarded) {
      navigation.navigate(ROUTES.FactReview, {differences});
    } else if (addedCount > 0 || differences.length > 0) {
      navigation.replace(ROUTES.FactReview, {differences});
    } else {
      showSnackbar(t('upload.nothingNew'));
      navigation.goBack();
    }
  };

  const uploadFile = pickedFile => {
    setProgress(0);
    upload.mutate({file: pickedFile, onProgress: setProgress}, {onSuccess: handleImported});
  };

  const pickFile = () =>
    documentPicker.pickResume().then(
      pickedFile => pickedFile && uploadFile(pickedFile),
      () => showSnackbar(t('upload.pickerFailed')),
    );

  const renderPanel = () => {
    if (upload.isPending) {
      return <UploadProgressPanel fileName={file.name} progress={progress} />;
    }
    if (!upload.isError) {
      return <FilePickerPanel disabled={!isOnline} onPress={pickFile} />;
    }
    const canResend = isTransientError(upload.error);
    return (
      <>
        <UploadFailurePanel
          fileName={file.name}
          message={getErrorMessage(upload.error, 'onboarding')}
        />
        <Button
          icon="refresh"
          label={canResend ? t('upload.retry') : t('upload.retryAnother')}
          onPress={canResend ? () => uploadFile(file) : pickFile}
        />
        {canResend ? (
          <Button variant="text" label={t('upload.chooseAnother')} onPress={pickFile} />
        ) : null}
      </>
    );
  };

  const headingKey = isOnboarded ? 'upload.again' : 'upload.first';
  const isReviewStarted = Boolean(factBase) && hasEntries(factBase);

  return (
    <Screen plain offlineMessage={t('upload.offline')} contentStyle={styles.content}>
      <PageHeading
        step={isOnboarded ? null : 1}
        title={t(`${headingKey}.title`)}
        message={t(`${headingKey}.message`)}
      />
      {renderPanel()}
      <View>
        <Button
          variant="text"
          label={t('upload.paste')}
          disabled={upload.isPending}
          onPress={() => setIsPasteVisible(true)}
        />
        {isOnboarded ? null : (
          <Button
            compact
            variant="text"
            label={isReviewStarted ? t('upload.resumeReview') : t('upload.manual')}
            disabled={upload.isPending}
            onPress={() => navigation.navigate(ROUTES.FactReview)}
          />
        )}
      </View>
      <View style={styles.assurances}>
        <FeatureRow icon="shield-lock-outline" tone="success" message={t('upload.redaction')} />
        <FeatureRow icon="eye-off-outline" tone="success" message={t('upload.privacy')} />
      </View>
      <PasteResumeSheet
        visible={isPasteVisible}
        onClose={() => setIsPasteVisible(false)}
        onImported={handleImported}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm},
  assurances: {marginTop: 'auto', gap: spacing.md},
});
