import {ScrollView, View} from 'react-native';
import {useThemedStyles} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {FontScaleLimit} from '../text/FontScaleLimit';
import {Text} from '../text/Text';

/** `options` is `[{value, label, right?}]`. Tabs share the width unless `scrollable`. */
export function UnderlineTabs({options, value, onChange, scrollable = false, style}) {
  const styles = useThemedStyles(createStyles);

  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !scrollable && styles.equalWidthTab]}>
            <Text
              variant={isSelected ? 'subtitle' : 'labelLarge'}
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.label}>
              {option.label}
            </Text>
            {option.right}
            {isSelected ? <View style={styles.indicator} /> : null}
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <View style={[styles.bar, style]}>
      {scrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled">
          {tabs}
        </ScrollView>
      ) : (
        <FontScaleLimit>{tabs}</FontScaleLimit>
      )}
    </View>
  );
}

const createStyles = ({colors, sizes, spacing}) => ({
  bar: {borderBottomWidth: 1, borderBottomColor: colors.border},
  tabs: {flexDirection: 'row'},
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  equalWidthTab: {flex: 1},
  label: {flexShrink: 1, fontSize: 14},
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
});
