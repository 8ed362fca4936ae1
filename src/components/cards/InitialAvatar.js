import {Avatar} from 'react-native-paper';
import {fonts, useTheme} from '../../theme';

const AVATAR_TONES = ['accent', 'tertiary', 'success', 'warning'];

function getInitials(name, letterCount) {
  const words = name.split(/\s+/).filter(Boolean);
  const namingWords = letterCount > 1 && words.length > 1 ? [words[0], words.at(-1)] : [words[0]];
  return namingWords.map((word = '?') => Array.from(word)[0].toUpperCase()).join('');
}

function getToneForName(name) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** `letterCount` is 1 for a company and 2 for a person. Without `tone`, `name` determines it. */
export function InitialAvatar({name, letterCount = 1, tone, size = 42, style}) {
  const {foreground, background} = useTheme().tones[tone ?? getToneForName(name)];
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name, letterCount)}
      size={size}
      color={foreground}
      maxFontSizeMultiplier={1}
      labelStyle={{fontFamily: fonts.heading, fontSize: Math.round(size * 0.36), lineHeight: size}}
      style={[{backgroundColor: background}, style]}
    />
  );
}
