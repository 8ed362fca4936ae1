import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components';
import {ROUTES} from '../../navigation/routes';

/** Ask to spend a credit on searches. At balance 0 it leads to the Store instead. */
export function SpendCreditSheet({visible, credits, onSpend, onClose}) {
  const {t} = useTranslation('searches');
  const navigation = useNavigation();
  const isConfirmedRef = useRef(false);
  const hasCredit = credits > 0;

  const confirmChoice = () => {
    isConfirmedRef.current = true;
    onClose();
  };

  const handleClosed = () => {
    if (!isConfirmedRef.current) {
      return;
    }
    isConfirmedRef.current = false;
    if (hasCredit) {
      onSpend();
    } else {
      navigation.navigate(ROUTES.Store);
    }
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t('spend.title')}
      message={hasCredit ? t('spend.message', {count: credits}) : t('spend.noCredits')}
      confirmLabel={t(hasCredit ? 'spend.confirm' : 'getCredits')}
      cancelLabel={t('spend.cancel')}
      onConfirm={confirmChoice}
      onClose={onClose}
      onClosed={handleClosed}
    />
  );
}
