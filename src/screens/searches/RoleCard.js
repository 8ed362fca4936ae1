import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Icon, IconButton, RoleHeading, Text, Touchable} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';

/** A tap selects the role, or opens its application if it has one. */
export function RoleCard({role, isSelected, isQueued, onToggle}) {
  const {t} = useTranslation('searches');
  const navigation = useNavigation();
  const {title, company, url, applicationId, otherLocationCount} = role;
  const location = otherLocationCount
    ? t('role.locations', {city: role.city, count: otherLocationCount})
    : role.city;
  const status = applicationId ? t('role.tracked') : isQueued ? t('role.queued') : null;

  const pressProps = applicationId
    ? {onPress: () => navigation.navigate(ROUTES.ApplicationDetail, {applicationId})}
    : {role: 'checkbox', 'aria-checked': isSelected, onPress: onToggle};
  const selectionIcon = isSelected ? 'check-circle' : 'checkbox-blank-circle-outline';
  const accessory = (
    <Icon
      name={applicationId ? 'chevron-right' : selectionIcon}
      size={24}
      color={isSelected ? 'accent' : 'textSecondary'}
    />
  );

  return (
    <Card padded={false} selected={isSelected}>
      <Touchable
        aria-label={[title, company, location, status, role.reason].filter(Boolean).join(', ')}
        style={styles.body}
        {...pressProps}>
        <RoleHeading title={title} company={company} location={location} right={accessory} />
        <View style={styles.details}>
          {status ? (
            <Badge
              label={status}
              tone={applicationId ? 'success' : 'accent'}
              icon={applicationId ? 'check' : 'tray-full'}
            />
          ) : null}
          <Text variant="caption" color="textSecondary">
            {role.reason}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="open-in-new"
        size={18}
        label={t('role.view', {title, company})}
        onPress={() => navigation.navigate(ROUTES.PostingWebView, {url, title: company})}
        style={styles.viewButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14},
  details: {alignItems: 'flex-start', gap: 6, paddingRight: spacing.xxl},
  viewButton: {position: 'absolute', right: 6, bottom: 1},
});
