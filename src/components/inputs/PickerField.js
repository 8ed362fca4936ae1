import {useTranslation} from 'react-i18next';
import {useThemedStyles} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';
import {createFieldBoxStyles, FieldFrame} from './FieldFrame';

/** A read-only field that shows `valueText` and opens a picker when pressed. */
export function PickerField({label, valueText, placeholder, icon, hint, error, style, ...props}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const text = valueText || placeholder;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={t('fieldValue', {label, value: text})}
        style={[styles.box, styles.content, error && styles.invalidBox]}
        {...props}>
        <Text variant="bodyLarge" color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const createStyles = theme => ({
  ...createFieldBoxStyles(theme),
  content: {gap: theme.spacing.sm, paddingHorizontal: 14, paddingVertical: theme.spacing.sm},
  text: {flex: 1},
});
