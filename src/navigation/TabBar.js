import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {useThemedStyles} from '../theme';
import {ROUTES} from './routes';

const TAB_ICONS = {
  [ROUTES.Tracker]: 'briefcase-outline',
  [ROUTES.FindRoles]: 'magnify',
  [ROUTES.Facts]: 'text-box-check-outline',
  [ROUTES.Settings]: 'cog-outline',
};

export function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const selectTab = route => {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const label = t(`tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <Icon name={TAB_ICONS[route.name]} size={25} color={color} />
            <Text
              variant="labelSmall"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={isSelected && styles.selectedLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, fonts, spacing}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  selectedLabel: {fontFamily: fonts.heading},
});
