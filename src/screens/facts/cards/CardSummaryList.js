import {useTranslation} from 'react-i18next';
import {Icon, ListCard, ListRow} from '../../../components';
import {CARD_ICONS, getCardHeading} from './cardModel';

export function CardSummaryList({cards, onSelect}) {
  const {t} = useTranslation('facts');
  return (
    <ListCard>
      {cards.map(card => {
        const {title, subtitle} = getCardHeading(card);
        const factCount = card.facts.length > 0 && t('factCount', {count: card.facts.length});
        return (
          <ListRow
            key={card.id}
            icon={CARD_ICONS[card.type]}
            tone={card.isPending ? 'warning' : 'accent'}
            title={title}
            subtitle={[subtitle, factCount].filter(Boolean).join(' · ')}
            right={card.isPending ? undefined : <Icon name="check-circle" color="success" />}
            onPress={() => onSelect(card.id)}
          />
        );
      })}
    </ListCard>
  );
}
