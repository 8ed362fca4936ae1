import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  CreditPill,
  EmptyState,
  IconButton,
  Notice,
  RoleHeading,
  Screen,
  SectionLabel,
  Text,
  Touchable,
  useSnackbar,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useDraftQueue} from '../../queries/draftQueue';
import {spacing} from '../../theme';

function QueuedRoleCard({role, onOpen, onRemove}) {
  const {t} = useTranslation('searches');
  const {title, company} = role;
  return (
    <Card padded={false} style={styles.card}>
      <Touchable aria-label={`${title}, ${company}`} onPress={onOpen} style={styles.role}>
        <RoleHeading title={title} company={company} location={role.city} />
      </Touchable>
      <IconButton icon="close" label={t('queue.remove', {title, company})} onPress={onRemove} />
    </Card>
  );
}

export function DraftQueueScreen({navigation, route}) {
  const {t} = useTranslation('searches');
  const startedCompany = route.params?.startedCompany;
  const {data: account} = useAccountQuery();
  const {roles, addRoles, removeRole} = useDraftQueue();
  const {showSnackbar} = useSnackbar();
  const isOnline = useIsOnline();
  const credits = account?.credits;
  const isPaused = credits === 0;

  const openPreview = ({url}) => navigation.navigate(ROUTES.PasteLink, {url, fromQueue: true});

  const removeWithUndo = role => {
    removeRole(role.url);
    showSnackbar(t('queue.removed', {company: role.company}), {onUndo: () => addRoles([role])});
  };

  if (roles.length === 0) {
    return (
      <Screen title={t('queue.title')} headerRight={<CreditPill />}>
        <EmptyState title={t('queue.emptyTitle')} message={t('queue.emptyMessage')}>
          <Button
            icon="magnify"
            label={t('title')}
            onPress={() => navigation.popTo(ROUTES.Tabs, {screen: ROUTES.FindRoles})}
          />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      {isPaused ? (
        <Button label={t('getCredits')} onPress={() => navigation.navigate(ROUTES.Store)} />
      ) : (
        <Button
          label={t('queue.reviewNext')}
          disabled={!isOnline}
          onPress={() => openPreview(roles[0])}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('queue.chargeNote')}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('queue.title')}
      headerRight={<CreditPill />}
      offlineMessage={t('queue.offlineMessage')}
      footer={footer}>
      {startedCompany ? (
        <Notice tone="success" message={t('postings:draftStarted', {company: startedCompany})} />
      ) : null}
      {isPaused ? (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={t('queue.pausedTitle')}
          message={t('queue.pausedMessage')}
        />
      ) : null}
      {credits > 0 && credits < roles.length ? (
        <Notice tone="accent" icon="information" message={t('queue.shortfall', {count: credits})} />
      ) : null}
      <SectionLabel right={<Text variant="label">{t('queue.cost', {count: roles.length})}</Text>}>
        {t('queue.count', {count: roles.length})}
      </SectionLabel>
      {roles.map(role => (
        <QueuedRoleCard
          key={role.url}
          role={role}
          onOpen={() => openPreview(role)}
          onRemove={() => removeWithUndo(role)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  role: {flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: 14},
});
