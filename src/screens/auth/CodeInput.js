import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {Text} from '../../components';
import {useTheme, useThemedStyles} from '../../theme';

export const CODE_LENGTH = 6;

/** Keep the digits of typed or pasted text, such as " 123 456". */
const extractCode = text => text.replace(/\D/g, '').slice(0, CODE_LENGTH);

export function CodeInput({value, onChange, isInvalid, ref}) {
  const {t} = useTranslation('auth');
  const {isDark} = useTheme();
  const styles = useThemedStyles(createStyles);

  const renderCell = ({index, symbol, isFocused}) => (
    <View
      key={index}
      aria-hidden
      style={[styles.cell, isInvalid && styles.invalidCell, isFocused && styles.focusedCell]}>
      <Text variant="headline" maxFontSizeMultiplier={1.6}>
        {symbol}
      </Text>
    </View>
  );

  return (
    <CodeField
      ref={ref}
      autoFocus
      aria-label={t('code.label')}
      value={value}
      onChangeText={text => onChange(extractCode(text))}
      cellCount={CODE_LENGTH}
      // The library's default would cut pasted text before its spaces are removed.
      maxLength={undefined}
      // Without a caret, Android shows no Paste menu.
      caretHidden={value !== ''}
      inputMode="numeric"
      autoComplete="one-time-code"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      rootStyle={styles.row}
      renderCell={renderCell}
    />
  );
}

const createStyles = ({colors, radii, spacing}) => ({
  row: {gap: spacing.sm},
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  invalidCell: {borderColor: colors.error},
  focusedCell: {borderWidth: 2, borderColor: colors.accent},
});
