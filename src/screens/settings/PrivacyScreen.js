import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, ErrorNotice, QueryState, Screen, SectionLabel, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAccountQuery, useUpdateAccountMutation} from '../../queries/account';
import {spacing} from '../../theme';
import {StatementList} from './StatementList';

const PROMISE_ICONS = {
  notSold: 'eye-off-outline',
  notSubmitted: 'send-lock-outline',
  network: 'account-lock-outline',
  approval: 'check-decagram-outline',
};
const MODEL_ICONS = {sent: 'text-box-check-outline', withheld: 'shield-lock-outline'};
const STORAGE_ICONS = {
  saved: 'database-outline',
  file: 'file-remove-outline',
  crashes: 'bug-outline',
  deletion: 'trash-can-outline',
};

function ConsentCard({account: {hasModelConsent, modelProvider}}) {
  const {t} = useTranslation('settings');
  const updateAccount = useUpdateAccountMutation();
  const status = t(`privacy.consent.${hasModelConsent ? 'given' : 'absent'}`, {modelProvider});
  useAnnouncement(updateAccount.isSuccess ? status : null);

  return (
    <Card>
      <Text>{status}</Text>
      <ErrorNotice error={updateAccount.error} />
      <Button
        variant="neutral"
        label={t(`privacy.consent.${hasModelConsent ? 'withdraw' : 'give'}`)}
        loading={updateAccount.isPending}
        onPress={() => updateAccount.mutate({hasModelConsent: !hasModelConsent})}
      />
    </Card>
  );
}

export function PrivacyScreen() {
  const {t} = useTranslation('settings');
  const accountQuery = useAccountQuery();

  return (
    <Screen title={t('privacy.title')}>
      <SectionLabel>{t('privacy.promises.heading')}</SectionLabel>
      <StatementList keyPrefix="privacy.promises" icons={PROMISE_ICONS} tone="success" />
      <SectionLabel style={styles.heading}>{t('privacy.model.heading')}</SectionLabel>
      <StatementList keyPrefix="privacy.model" icons={MODEL_ICONS} tone="accent" />
      <QueryState query={accountQuery}>{account => <ConsentCard account={account} />}</QueryState>
      <SectionLabel style={styles.heading}>{t('privacy.storage.heading')}</SectionLabel>
      <StatementList keyPrefix="privacy.storage" icons={STORAGE_ICONS} tone="neutral" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.md},
});
