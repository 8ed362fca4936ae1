import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {
  Badge,
  Button,
  InitialAvatar,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SkeletonCards,
} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useFactsQuery} from '../../queries/facts';
import {spacing} from '../../theme';
import {getCardHeading, listCards} from './cards/cardModel';
import {FactListCard} from './cards/FactListCard';
import {DeclinedSkills} from './DeclinedSkills';
import {FactSectionHeader} from './FactSectionHeader';
import {useCardEditor} from './useCardEditor';

const SECTION_TYPES = ['experience', 'education', 'activity', 'additional'];
// Each section counts as two items besides its cards.
const INITIAL_ITEM_COUNT = 16;

function countUsableFacts(cards) {
  return cards
    .filter(card => card.entry?.confirmed !== false)
    .flatMap(card => card.facts)
    .filter(fact => fact.confirmed).length;
}

export function FactsScreen({navigation}) {
  const {t} = useTranslation('facts');
  const factsQuery = useFactsQuery();
  const cards = factsQuery.data ? listCards(factsQuery.data) : [];
  const editor = useCardEditor({cards});

  const sections = SECTION_TYPES.map(type => ({
    key: type,
    data: cards.filter(card => card.type === type),
  }));
  const renderSectionHeader = ({section}) =>
    section.key === 'additional' ? null : (
      <FactSectionHeader type={section.key} cards={section.data} editor={editor} />
    );
  const renderCard = ({item: card}) => (
    <View style={styles.item}>
      <FactListCard
        card={card}
        editor={editor}
        banner={card.isPending ? <PendingBanner card={card} editor={editor} /> : null}
      />
    </View>
  );

  return (
    <Screen
      scrollable={false}
      title={t('title')}
      subtitle={factsQuery.data && t('confirmedCount', {count: countUsableFacts(cards)})}
      offlineMessage={t('offlineMessage')}
      headerRight={
        <Button
          compact
          variant="tonal"
          icon="tray-arrow-up"
          label={t('upload')}
          accessibilityLabel={t('uploadLabel')}
          onPress={() => navigation.navigate(ROUTES.UploadResume)}
        />
      }>
      <QueryState
        query={factsQuery}
        skeleton={<SkeletonCards lineCount={3} style={styles.content} />}
        style={styles.content}>
        {({profile}) => (
          <SectionList
            sections={sections}
            keyExtractor={card => card.id}
            renderItem={renderCard}
            renderSectionHeader={renderSectionHeader}
            initialNumToRender={INITIAL_ITEM_COUNT}
            stickySectionHeadersEnabled={false}
            ListHeaderComponent={
              <FactsOverview
                profile={profile}
                pendingCount={cards.filter(card => card.isPending).length}
                navigation={navigation}
              />
            }
            ListFooterComponent={DeclinedSkills}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
      {editor.sheet}
    </Screen>
  );
}

function FactsOverview({profile, pendingCount, navigation}) {
  const {t} = useTranslation('facts');
  return (
    <ListCard style={styles.item}>
      {pendingCount > 0 ? (
        <ListRow
          icon="alert"
          tone="warning"
          title={t('pending.title', {count: pendingCount})}
          subtitle={t('pending.rowMessage')}
          onPress={() => navigation.navigate(ROUTES.FactReview)}
        />
      ) : null}
      <ListRow
        left={<InitialAvatar name={profile.fullName} letterCount={2} tone="accent" size={36} />}
        title={profile.fullName || t('contact.noName')}
        subtitle={t('profile.description')}
        onPress={() => navigation.navigate(ROUTES.Profile)}
      />
    </ListCard>
  );
}

function PendingBanner({card, editor}) {
  const {t} = useTranslation('facts');
  return (
    <View style={styles.banner}>
      <Badge tone="warning" icon="alert" label={t('pending.badge')} />
      <Button
        compact
        variant="text"
        icon="check"
        label={t('pending.confirm')}
        accessibilityLabel={t('pending.confirmCard', {name: getCardHeading(card).title})}
        onPress={() => editor.confirmCard(card)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  item: {marginBottom: spacing.md},
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
