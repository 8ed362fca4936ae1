import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Notice, Screen, Text, TextField, useSnackbar} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAccountQuery} from '../../queries/account';
import {useDeleteAccountMutation} from '../../queries/accountDeletion';
import {useCreditsQuery} from '../../queries/credits';
import {StatementList} from './StatementList';

const DELETED_DATA_ICONS = {
  facts: 'text-box-check-outline',
  applications: 'briefcase-outline',
  account: 'account-outline',
};

export function DeleteAccountScreen() {
  const {t} = useTranslation('settings');
  const {showSnackbar} = useSnackbar();
  const isOnline = useIsOnline();
  const {data: account} = useAccountQuery();
  const {data: credits} = useCreditsQuery();
  const [confirmation, setConfirmation] = useState('');
  const deleteAccount = useDeleteAccountMutation({
    onDeleted: ({needsAppleRevocation}) =>
      showSnackbar(t(needsAppleRevocation ? 'deletion.doneExceptApple' : 'deletion.done'), {
        action: {label: t('close')},
      }),
  });
  const balance = credits?.balance ?? account?.credits;
  const word = t('deletion.word');
  const isConfirmed = confirmation.trim().toUpperCase() === word;

  const footer = (
    <>
      <ErrorNotice error={deleteAccount.error} />
      <Button
        variant="dangerFilled"
        label={t('deletion.submit')}
        loading={deleteAccount.isPending}
        disabled={!isConfirmed || !isOnline}
        onPress={() => deleteAccount.mutate()}
      />
    </>
  );

  return (
    <Screen
      title={t('deletion.title')}
      offlineMessage={t('deletion.offlineMessage')}
      footer={footer}>
      <Text role="heading" variant="title">
        {t('deletion.heading')}
      </Text>
      <Text color="textSecondary">{t('deletion.message')}</Text>
      <StatementList
        keyPrefix="deletion.data"
        icons={DELETED_DATA_ICONS}
        tone="neutral"
        values={{email: account?.email ?? ''}}
      />
      {balance > 0 ? (
        <Notice
          tone="warning"
          title={t('deletion.lostCredits', {count: balance})}
          message={t('deletion.noRefund')}
        />
      ) : null}

      <TextField
        onPage
        label={t('deletion.confirmLabel', {word})}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}
