import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {InitialAvatar, ListCard, ListRow, Screen, Text} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useCreditsQuery} from '../../queries/credits';
import {useFactsQuery} from '../../queries/facts';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import {AccountActions} from './AccountActions';
import {AppearanceCard} from './AppearanceCard';
import {RemindersRow} from './RemindersRow';
import {SignOutSheet} from './SignOutSheet';

const filterConfirmed = items => items.filter(item => item.confirmed);

function describeFactBase(t, {jobs, education, additional}) {
  const entries = filterConfirmed([...jobs, ...education]);
  const facts = filterConfirmed([...entries.flatMap(entry => entry.facts), ...additional]);
  return [
    t('facts.jobCount', {count: filterConfirmed(jobs).length}),
    t('facts.factCount', {count: facts.length}),
  ].join(' · ');
}

export function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {appVersion} = useServices();
  const {data: account} = useAccountQuery();
  const {data: credits} = useCreditsQuery();
  const {data: factBase} = useFactsQuery();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen title={t('title')}>
      {account ? (
        <ListCard>
          <ListRow
            left={
              <InitialAvatar
                name={account.fullName || account.email}
                letterCount={2}
                tone="accent"
                size={48}
              />
            }
            title={account.fullName || t('profile.unnamed')}
            subtitle={account.email}
            accessibilityHint={t('profile.hint')}
            onPress={() => navigation.navigate(ROUTES.Profile)}
            style={styles.profile}
          />
        </ListCard>
      ) : null}
      <AppearanceCard />
      <ListCard>
        <ListRow
          icon="text-box-check-outline"
          tone="accent"
          title={t('facts.title')}
          subtitle={factBase && describeFactBase(t, factBase)}
          onPress={() => navigation.navigate(ROUTES.Facts)}
        />
        <RemindersRow />
        <ListRow
          icon="circle-multiple-outline"
          tone="accent"
          title={t('balance.title')}
          subtitle={credits && t('balance.available', {balance: credits.balance})}
          onPress={() => navigation.navigate(ROUTES.Store)}
        />
      </ListCard>
      <AccountActions
        onPrivacy={() => navigation.navigate(ROUTES.Privacy)}
        onSignOut={() => setIsSignOutVisible(true)}
        onDelete={() => navigation.navigate(ROUTES.DeleteAccount)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', {version: appVersion})}
      </Text>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {paddingVertical: spacing.lg},
});
