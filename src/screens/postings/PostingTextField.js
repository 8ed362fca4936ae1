import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow, TextField} from '../../components';
import {useClipboardText} from './useClipboardText';

export function PostingTextField({value, error, onChange, onUseLink}) {
  const {t} = useTranslation('postings');
  const pasteText = useClipboardText(onChange);

  return (
    <>
      <TextField
        onPage
        multiline
        label={t('text.label')}
        placeholder={t('text.placeholder')}
        hint={t('text.hint')}
        value={value}
        error={error}
        autoCorrect={false}
        onChangeText={onChange}
        inputStyle={styles.input}
      />
      {value ? null : (
        <ButtonRow>
          <Button variant="tonal" icon="content-paste" label={t('paste')} onPress={pasteText} />
          {onUseLink ? (
            <Button variant="neutral" label={t('text.useLink')} onPress={onUseLink} />
          ) : null}
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 200},
});
