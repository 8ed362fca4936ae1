import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListRow, Text} from '../../components';
import {formatShortDate} from '../../utils/calendarDates';

const PAGE_SIZE = 20;
const KIND_ICONS = {
  signup: 'gift-outline',
  purchase: 'cart-outline',
  draft: 'file-document-edit-outline',
  refund: 'arrow-u-left-top',
  search: 'magnify',
};

function HistoryRow({transaction: {kind, delta, detail, at}}) {
  const {t} = useTranslation('store');
  const isGain = delta > 0;
  const key = kind === 'refund' ? `history.refund.${detail}` : `history.${kind}`;

  return (
    <ListRow
      accessible
      icon={KIND_ICONS[kind]}
      tone={isGain ? 'success' : 'accent'}
      title={t(key, {company: detail, creditCount: delta})}
      subtitle={formatShortDate(at)}
      right={
        <Text variant="subtitle" color={isGain ? 'success' : 'text'}>
          {isGain ? `+${delta}` : `−${-delta}`}
        </Text>
      }
    />
  );
}

export function CreditHistory({history}) {
  const {t} = useTranslation('store');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <Text role="heading" variant="title">
        {t('history.title')}
      </Text>
      <ListCard>
        {history.slice(0, visibleCount).map(transaction => (
          <HistoryRow key={transaction.id} transaction={transaction} />
        ))}
      </ListCard>
      {history.length > visibleCount ? (
        <Button
          variant="text"
          label={t('history.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}
