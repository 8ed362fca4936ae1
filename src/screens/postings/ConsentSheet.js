import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ConfirmSheet, ListRow} from '../../components';
import {useAccountQuery, useUpdateAccountMutation} from '../../queries/account';

const POINTS = [
  {key: 'sent', icon: 'send-outline', tone: 'accent'},
  {key: 'removed', icon: 'shield-lock-outline', tone: 'success'},
  {key: 'review', icon: 'text-box-check-outline', tone: 'tertiary'},
];

/** `onAccepted` runs once the consent is saved and the sheet has left the screen. */
export function ConsentSheet({visible, onClose, onAccepted}) {
  const {t} = useTranslation('postings');
  const {data: account} = useAccountQuery();
  const updateAccount = useUpdateAccountMutation();
  const [isAccepted, setIsAccepted] = useState(false);

  const saveConsent = () =>
    updateAccount.mutate(
      {hasModelConsent: true},
      {
        onSuccess: () => {
          setIsAccepted(true);
          onClose();
        },
      },
    );

  const handleClosed = () => {
    updateAccount.reset();
    setIsAccepted(false);
    if (isAccepted) {
      onAccepted();
    }
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t('consent.title')}
      message={t('consent.message', {provider: account?.modelProvider})}
      confirmLabel={t('consent.accept')}
      cancelLabel={t('consent.decline')}
      loading={updateAccount.isPending}
      error={updateAccount.error}
      onConfirm={saveConsent}
      onClose={onClose}
      onClosed={handleClosed}>
      {POINTS.map(({key, ...iconProps}) => (
        <ListRow
          key={key}
          title={t(`consent.${key}.title`)}
          subtitle={t(`consent.${key}.message`)}
          style={styles.point}
          {...iconProps}
        />
      ))}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  point: {alignItems: 'flex-start', paddingHorizontal: 0, paddingVertical: 0},
});
