import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Chip} from '../controls/Chip';
import {TextField} from './TextField';

const includesTag = (tags, tag) => tags.some(other => other.toLowerCase() === tag.toLowerCase());

/** Edit a list of short strings. Typed text is added on submit and on blur. */
export function TagInput({label, values, onChange, suggestions = [], maxCount, hint, ...props}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const isFull = values.length >= maxCount;
  const unusedSuggestions = isFull ? [] : suggestions.filter(tag => !includesTag(values, tag));

  const addTypedTag = () => {
    if (isFull) {
      return;
    }
    const tag = text.trim().replace(/\s+/g, ' ');
    if (tag && !includesTag(values, tag)) {
      onChange([...values, tag]);
    }
    setText('');
  };

  return (
    <View style={styles.container}>
      <TextField
        label={label}
        value={text}
        hint={isFull ? t('tagLimit', {count: maxCount}) : hint}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
        onBlur={addTypedTag}
        right={
          <IconButton
            icon="plus"
            color="accent"
            label={t('addTo', {name: label})}
            disabled={isFull || !text.trim()}
            onPress={addTypedTag}
          />
        }
        {...props}
      />
      <View style={styles.chips}>
        {values.map(tag => (
          <Chip
            key={tag}
            label={tag}
            trailingIcon="close"
            aria-label={t('removeItem', {name: tag})}
            onPress={() => onChange(values.filter(other => other !== tag))}
          />
        ))}
        {unusedSuggestions.map(tag => (
          <Chip
            key={tag}
            label={tag}
            icon="plus"
            tone="neutral"
            onPress={() => onChange([...values, tag])}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
