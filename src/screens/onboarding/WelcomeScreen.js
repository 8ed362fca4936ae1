import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Divider, Illustration, Logo, Screen, SectionLabel} from '../../components';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {ROUTES} from '../../navigation/routes';
import {useFactsQuery} from '../../queries/facts';
import {spacing} from '../../theme';
import {hasEntries} from '../facts/cards/cardModel';
import {AccountMenuButton} from '../settings/AccountMenuButton';
import {FeatureRow} from './FeatureRow';
import {PageHeading} from './PageHeading';

const FEATURE_ICONS = {facts: 'text-box-check-outline', draft: 'link-variant', review: 'marker'};
const GUARANTEE_ICONS = {invent: 'shield-check-outline', submit: 'send-lock-outline'};

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation('onboarding');
  const {data: factBase} = useFactsQuery();
  const {isShort} = useWindowSizeClass();
  const isReviewStarted = Boolean(factBase) && hasEntries(factBase);

  useEffect(() => {
    if (isReviewStarted && navigation.isFocused()) {
      navigation.navigate(ROUTES.FactReview);
    }
  }, [isReviewStarted, navigation]);

  const renderRows = (icons, tone) =>
    Object.entries(icons).map(([key, icon]) => (
      <FeatureRow
        key={key}
        icon={icon}
        tone={tone}
        title={t(`welcome.${key}.title`)}
        message={t(`welcome.${key}.message`)}
      />
    ));

  return (
    <Screen
      plain
      onBack={null}
      headerLeft={
        <View style={styles.logo}>
          <Logo />
        </View>
      }
      headerRight={<AccountMenuButton />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('welcome.start')}
          onPress={() => navigation.navigate(ROUTES.UploadResume)}
        />
      }>
      {isShort ? null : (
        <View style={styles.illustration}>
          <Illustration size={128} />
        </View>
      )}
      <PageHeading isCentered title={t('welcome.title')} message={t('welcome.message')} />
      {renderRows(FEATURE_ICONS, 'accent')}
      <Divider />
      <SectionLabel>{t('welcome.never')}</SectionLabel>
      {renderRows(GUARANTEE_ICONS, 'success')}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: {marginLeft: spacing.sm},
  illustration: {alignItems: 'center'},
  content: {gap: spacing.lg, paddingTop: 0},
});
