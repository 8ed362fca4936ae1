import {useTranslation} from 'react-i18next';
import {Text} from './Text';

export function CharacterCounter({count, limit}) {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color={count > limit ? 'error' : 'textSecondary'} align="right">
      {t('characterCount', {count, limit})}
    </Text>
  );
}
