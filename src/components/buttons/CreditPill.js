import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ROUTES} from '../../navigation/routes';
import {useCreditsQuery} from '../../queries/credits';
import {useThemedStyles} from '../../theme';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';
import {Touchable} from './Touchable';

export function CreditPill() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {data: credits} = useCreditsQuery();
  const label = credits ? t('credits', {count: credits.balance}) : t('store');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('opensStore')}
      onPress={() => navigation.navigate(ROUTES.Store)}
      style={styles.target}>
      <View style={styles.pill}>
        <Icon name="circle-multiple-outline" size={16} color="accent" />
        <Text variant="labelStrong" color="accent">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.pill},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
});
