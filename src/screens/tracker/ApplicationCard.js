import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge, Card, Divider, Icon, InitialAvatar, Text, Touchable} from '../../components';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {ROUTES} from '../../navigation/routes';
import {sizes, spacing} from '../../theme';
import {getCardStatuses, getDraftRoute} from './applicationStatus';
import {formatStatus} from './formatStatus';
import {STAGE_TONES} from './stages';

const DETAILS_BUTTON_WIDTH = 84;
// Below this width, at the default text size, the stage badge moves under the title.
const INLINE_BADGE_MINIMUM_WIDTH = 300;

function StatusLine({status}) {
  const {t} = useTranslation('tracker');
  const color = status.color ?? 'textSecondary';
  return (
    <View style={styles.statusLine}>
      <Icon name={status.icon} size={16} color={color} />
      <Text variant={status.color ? 'captionStrong' : 'caption'} color={color} style={styles.fill}>
        {formatStatus(t, status)}
      </Text>
    </View>
  );
}

function ApplicationCardContent({application, today}) {
  const {t} = useTranslation('tracker');
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const {isNarrow} = useWindowSizeClass();
  const {id, company, title, stage} = application;
  const statuses = getCardStatuses(application, today);
  const draftRoute = getDraftRoute(application);
  const detailRoute = [ROUTES.ApplicationDetail, {applicationId: id}];
  const stageLabel = t(`stages.${stage}`);
  const label = [company, title, stageLabel, ...statuses.map(status => formatStatus(t, status))];
  const isBadgeInline = width / fontScale >= INLINE_BADGE_MINIMUM_WIDTH;
  const badge = <Badge label={stageLabel} tone={STAGE_TONES[stage]} />;

  return (
    <Card padded={false}>
      <Touchable
        aria-label={label.join(', ')}
        onPress={() => navigation.navigate(...(draftRoute ?? detailRoute))}
        style={styles.body}>
        <View style={styles.heading}>
          {isNarrow ? null : <InitialAvatar name={company} />}
          <View style={styles.titles}>
            <Text variant="subtitle" numberOfLines={2}>
              {company}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {title}
            </Text>
            {isBadgeInline ? null : badge}
          </View>
          {isBadgeInline ? badge : null}
        </View>
        <Divider />
        <View style={[styles.footer, draftRoute && styles.footerBesideButton]}>
          <View style={styles.statuses}>
            {statuses.map(status => (
              <StatusLine key={status.key} status={status} />
            ))}
          </View>
          {draftRoute ? null : <Icon name="chevron-right" />}
        </View>
      </Touchable>
      {/* A sibling of the card's button, because screen readers cannot reach a nested one. */}
      {draftRoute ? (
        <Touchable
          aria-label={t('card.detailsLabel', {company, title})}
          onPress={() => navigation.navigate(...detailRoute)}
          style={styles.detailsButton}>
          <Text variant="labelStrong" color="accent" maxFontSizeMultiplier={1.3}>
            {t('card.details')}
          </Text>
        </Touchable>
      ) : null}
    </Card>
  );
}

export const ApplicationCard = memo(ApplicationCardContent);

const styles = StyleSheet.create({
  body: {paddingHorizontal: 14},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md},
  titles: {flex: 1, alignItems: 'flex-start'},
  footer: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center'},
  footerBesideButton: {paddingRight: DETAILS_BUTTON_WIDTH - spacing.lg},
  statuses: {flex: 1, gap: spacing.xs, paddingVertical: spacing.sm},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  fill: {flex: 1},
  detailsButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: DETAILS_BUTTON_WIDTH,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
