import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Chip} from '../controls/Chip';
import {TextField} from './TextField';

const includesTag = (tags, tag) => tags.some(other => other.toLowerCase() === tag.toLowerCase());

const normalizeTag = text => text.trim().replace(/\s+/g, ' ');

/**
 * Edit a list of short strings. Text that is still in the field is already the last of `values`,
 * because a phone does not blur the field when a Save button is pressed.
 */
export function TagInput({label, values, onChange, suggestions = [], maxCount, hint, ...props}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [pendingTag, setPendingTag] = useState(null);
  const chipTags = values.filter(tag => tag !== pendingTag);
  const isFull = chipTags.length >= maxCount;
  const unusedSuggestions =
    values.length >= maxCount ? [] : suggestions.filter(tag => !includesTag(values, tag));

  const changeText = newText => {
    const tag = normalizeTag(newText);
    const isNewTag = Boolean(tag) && !isFull && !includesTag(chipTags, tag);
    setText(newText);
    setPendingTag(isNewTag ? tag : null);
    onChange(isNewTag ? [...chipTags, tag] : chipTags);
  };

  const addTypedTag = () => {
    if (!isFull) {
      setText('');
      setPendingTag(null);
    }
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
        onChangeText={changeText}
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
        {chipTags.map(tag => (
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
