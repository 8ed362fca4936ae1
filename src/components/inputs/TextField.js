import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useTheme, useThemedStyles} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../text/Icon';
import {createFieldBoxStyles, FieldFrame} from './FieldFrame';

/** Remaining props, including `ref`, go to the TextInput. */
export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  right,
  clearable = false,
  onPage = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          onPage && styles.boxOnPage,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
        ]}>
        {icon ? <Icon name={icon} style={styles.icon} /> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {clearable && inputProps.value ? (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('clearItem', {name: label})}
            onPress={() => inputProps.onChangeText('')}
          />
        ) : null}
        {right}
      </View>
    </FieldFrame>
  );
}

const createStyles = theme => ({
  ...createFieldBoxStyles(theme),
  boxOnPage: {backgroundColor: theme.colors.surface},
  focusedBox: {borderColor: theme.colors.accent},
  icon: {marginLeft: 14},
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.md,
    fontFamily: theme.fonts.body,
    fontSize: 16,
    color: theme.colors.text,
    // The box's border already shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: {paddingLeft: 10},
  multilineInput: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: theme.spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
