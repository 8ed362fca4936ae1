import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Hint, QueryState, Screen, SkeletonCards, StepProgress} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useFactsQuery} from '../../queries/facts';
import {spacing} from '../../theme';
import {listCards} from './cards/cardModel';
import {EditableCard} from './cards/EditableCard';
import {DifferencesNotice} from './DifferencesNotice';
import {ReviewActions} from './ReviewActions';
import {ReviewSummary} from './ReviewSummary';
import {PendingCardsSheet} from './sheets/PendingCardsSheet';
import {useCardEditor} from './useCardEditor';

/** Params: `{differences?}`, the values of an upload that were not applied over saved ones. */
export function FactReviewScreen({navigation, route}) {
  const {t} = useTranslation('facts');
  const factsQuery = useFactsQuery();
  const {data: account} = useAccountQuery();

  if (!factsQuery.data || !account) {
    const skeleton = <SkeletonCards count={1} lineCount={6} />;
    return (
      <Screen title={t('review.title')}>
        <QueryState query={factsQuery} skeleton={skeleton}>
          {() => skeleton}
        </QueryState>
      </Screen>
    );
  }
  return (
    <FactReview
      factBase={factsQuery.data}
      isOnboarded={account.isOnboarded}
      differences={route.params?.differences ?? []}
      onBack={() => navigation.goBack()}
      onFinish={() =>
        account.isOnboarded ? navigation.goBack() : navigation.navigate(ROUTES.Targets)
      }
    />
  );
}

const isEmptySection = card => card.type === 'additional' && card.facts.length === 0;

function describePosition(t, card, cards) {
  const sameTypeCards = cards.filter(other => other.type === card.type);
  return t([`review.position.${card.type}`, `sections.${card.type}`], {
    position: sameTypeCards.indexOf(card) + 1,
    total: sameTypeCards.length,
  });
}

function FactReview({factBase, isOnboarded, differences, onBack, onFinish}) {
  const {t} = useTranslation('facts');
  const scrollRef = useRef(null);
  const allCards = listCards(factBase);
  const [selectedId, setSelectedId] = useState(null);
  const [isPendingSheetVisible, setIsPendingSheetVisible] = useState(false);
  // After onboarding, the review leaves out the cards that were already complete when it opened.
  const [skippedIds] = useState(() =>
    isOnboarded ? allCards.filter(other => !other.isPending).map(other => other.id) : [],
  );
  const editor = useCardEditor({cards: allCards, onCardSaved: setSelectedId});

  const cards = allCards.filter(
    other => other.isPending || (!skippedIds.includes(other.id) && !isEmptySection(other)),
  );
  const pendingCards = cards.filter(other => other.isPending);
  const card = cards.find(other => other.id === selectedId) ?? pendingCards[0];
  const cardIndex = card ? cards.indexOf(card) : cards.length;
  const hasConfirmedJob = factBase.jobs.some(job => job.confirmed);
  const position = card ? describePosition(t, card, cards) : t('review.summary');

  useAnnouncement(position);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [card?.id]);

  const finishLabel = isOnboarded ? t('done') : t('continue');
  const canFinish = isOnboarded || hasConfirmedJob;
  const requestFinish = () =>
    pendingCards.length > 0 ? setIsPendingSheetVisible(true) : onFinish();

  const renderFooter = () => {
    if (card) {
      return <ReviewActions card={card} editor={editor} onDone={() => setSelectedId(null)} />;
    }
    return hasConfirmedJob ? (
      <Button label={finishLabel} onPress={onFinish} />
    ) : (
      <Button
        icon="plus"
        label={t('entry.experience.add')}
        onPress={() => editor.addEntry('experience')}
      />
    );
  };
  const headerButton =
    card || !hasConfirmedJob ? (
      <Button
        variant="text"
        label={finishLabel}
        disabled={!canFinish}
        onPress={requestFinish}
        style={styles.headerButton}
      />
    ) : null;

  return (
    <Screen
      title={t('review.title')}
      subtitle={position}
      onBack={cardIndex > 0 ? () => setSelectedId(cards[cardIndex - 1].id) : onBack}
      headerRight={headerButton}
      offlineMessage={t('offlineMessage')}
      scrollRef={scrollRef}
      footer={renderFooter()}>
      {card ? <StepProgress current={cardIndex + 1} total={cards.length} /> : null}
      {differences.length > 0 && (!card || cardIndex === 0) ? (
        <DifferencesNotice differences={differences} />
      ) : null}
      {card ? (
        <>
          <EditableCard card={card} editor={editor} />
          <Hint>{t([`review.hint.${card.type}`, 'review.hint.default'])}</Hint>
        </>
      ) : (
        <ReviewSummary
          cards={cards}
          hasConfirmedJob={hasConfirmedJob}
          editor={editor}
          onSelect={setSelectedId}
        />
      )}
      {editor.sheet}
      <PendingCardsSheet
        visible={isPendingSheetVisible}
        cards={pendingCards}
        onSelect={setSelectedId}
        onContinue={onFinish}
        onClose={() => setIsPendingSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: {marginRight: -spacing.md, marginLeft: -spacing.sm, paddingLeft: 0},
});
