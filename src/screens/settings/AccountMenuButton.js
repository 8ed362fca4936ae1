import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, Text} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useSignOutMutation} from '../../queries/session';
import {AccountActions} from './AccountActions';

/** Privacy, sign-out and deletion during onboarding, where Settings cannot be reached. */
export function AccountMenuButton() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {data: account} = useAccountQuery();
  const signOut = useSignOutMutation();
  const [isVisible, setIsVisible] = useState(false);
  const selectedActionRef = useRef(null);

  const createCloseHandler = action => () => {
    selectedActionRef.current = action;
    setIsVisible(false);
  };

  return (
    <>
      <Button
        compact
        variant="text"
        label={t('account')}
        loading={signOut.isPending}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        visible={isVisible}
        title={t('account')}
        onClose={createCloseHandler(null)}
        onClosed={() => selectedActionRef.current?.()}>
        <Text color="textSecondary">{account?.email}</Text>
        <AccountActions
          onPrivacy={createCloseHandler(() => navigation.navigate(ROUTES.Privacy))}
          onSignOut={createCloseHandler(() => signOut.mutate())}
          onDelete={createCloseHandler(() => navigation.navigate(ROUTES.DeleteAccount))}
        />
      </Sheet>
    </>
  );
}
