import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components';
import {useSaveFactsMutation} from '../../queries/facts';
import {
  buildCardUpdate,
  buildConfirmation,
  getCardHeading,
  isHeadingMissing,
} from './cards/cardModel';
import {ContactSheet} from './sheets/ContactSheet';
import {EntrySheet} from './sheets/EntrySheet';
import {FactSheet} from './sheets/FactSheet';
import {ReorderSheet} from './sheets/ReorderSheet';

/**
 * Return the edit actions for `cards`, and `sheet`, the element that the screen must render.
 * `onCardSaved(cardId)` runs after an entry is added or edited, and after an undo.
 */
export function useCardEditor({cards, onCardSaved = () => {}}) {
  const {t} = useTranslation('facts');
  const {showSnackbar, showError} = useSnackbar();
  const mutation = useSaveFactsMutation();
  const [activeSheet, setActiveSheet] = useState(null);

  const openSheet = (Component, props) => setActiveSheet({Component, props, isVisible: true});
  const closeSheet = () => setActiveSheet(sheet => sheet && {...sheet, isVisible: false});

  // The promise settles even if the screen has unmounted, which an undo from the snackbar needs.
  const saveUpdate = (update, onSaved) => mutation.mutateAsync(update).then(onSaved, showError);

  const deleteWithUndo = ({card, deletedIds, facts, message, onDeleted}) => {
    closeSheet();
    saveUpdate({deletedIds}, () => {
      onDeleted?.();
      showSnackbar(message, {
        onUndo: () => saveUpdate(buildCardUpdate(card, facts), () => onCardSaved(card.id)),
      });
    });
  };

  const deleteFacts = (card, facts, onDeleted) => {
    const message = t('deleted.facts', {count: facts.length});
    deleteWithUndo({card, deletedIds: facts.map(fact => fact.id), facts, message, onDeleted});
  };

  const deleteEntry = (card, onDeleted) => {
    const message = t('deleted.entry', {name: getCardHeading(card).title});
    deleteWithUndo({card, deletedIds: [card.id], facts: card.facts, message, onDeleted});
  };

  const editHeading = card =>
    card.profile
      ? openSheet(ContactSheet, {card})
      : openSheet(EntrySheet, {
          card,
          onSaved: onCardSaved,
          onDelete: card.entry && (() => deleteEntry(card)),
        });

  const sheet = activeSheet ? (
    <activeSheet.Component
      {...activeSheet.props}
      visible={activeSheet.isVisible}
      onClose={closeSheet}
      onClosed={() => setActiveSheet(null)}
    />
  ) : null;

  return {
    sheet,
    isSaving: mutation.isPending,
    deleteFacts,
    deleteEntry,
    editHeading,
    addEntry: type => editHeading({type}),
    confirmCard: (card, onConfirmed) =>
      isHeadingMissing(card) ? editHeading(card) : saveUpdate(buildConfirmation(card), onConfirmed),
    editFact: (card, fact) =>
      openSheet(FactSheet, {
        card,
        fact,
        cards,
        onDelete: fact && (() => deleteFacts(card, [fact])),
      }),
    reorderFacts: card =>
      openSheet(ReorderSheet, {
        title: t('reorder.facts'),
        items: card.facts.map(({id, text}) => ({id, label: text})),
      }),
    reorderCards: (title, entryCards) =>
      openSheet(ReorderSheet, {
        title,
        items: entryCards.map(card => {
          const heading = getCardHeading(card);
          return {id: card.id, label: [heading.title, heading.subtitle].filter(Boolean).join(', ')};
        }),
      }),
  };
}
