import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, Text} from '../../../components';
import {CardSummaryList} from '../cards/CardSummaryList';

/** Lists the unconfirmed `cards` when the user continues early. Contact details cannot be skipped. */
export function PendingCardsSheet({cards, onSelect, onContinue, onClose, visible}) {
  const {t} = useTranslation('facts');
  const shouldContinueRef = useRef(false);
  const isProfilePending = cards.some(card => card.type === 'profile');

  const selectCard = cardId => {
    onSelect(cardId);
    onClose();
  };
  const requestContinue = () => {
    shouldContinueRef.current = true;
    onClose();
  };
  const handleClosed = () => {
    if (shouldContinueRef.current) {
      shouldContinueRef.current = false;
      onContinue();
    }
  };

  const footer = (
    <>
      <Button label={t('pending.keepChecking')} onPress={() => selectCard(cards[0].id)} />
      {isProfilePending ? null : (
        <Button variant="neutral" label={t('pending.later')} onPress={requestContinue} />
      )}
    </>
  );
  return (
    <Sheet
      visible={visible}
      title={t('pending.title', {count: cards.length})}
      footer={footer}
      onClose={onClose}
      onClosed={handleClosed}>
      <Text color="textSecondary">
        {isProfilePending ? t('pending.profileRequired') : t('pending.sheetMessage')}
      </Text>
      <CardSummaryList cards={cards} onSelect={selectCard} />
    </Sheet>
  );
}
