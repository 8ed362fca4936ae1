import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, TextField} from '../../components';
import {spacing} from '../../theme';
import {useClipboardText} from './useClipboardText';

export function LinkField({value, error, onChange, onSubmit}) {
  const {t} = useTranslation('postings');
  const pasteLink = useClipboardText(link => {
    onChange(link);
    onSubmit(link);
  });

  const pasteButton = (
    <Button
      compact
      variant="text"
      icon="content-paste"
      label={t('paste')}
      onPress={pasteLink}
      style={styles.pasteButton}
    />
  );

  return (
    <TextField
      onPage
      clearable
      hideLabel
      icon="link-variant"
      label={t('link.label')}
      placeholder={t('link.placeholder')}
      value={value}
      error={error}
      right={value ? null : pasteButton}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      textContentType="URL"
      returnKeyType="go"
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit(value)}
    />
  );
}

const styles = StyleSheet.create({
  pasteButton: {marginRight: spacing.xs},
});
