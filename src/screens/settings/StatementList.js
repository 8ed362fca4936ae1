import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListCard, ListRow} from '../../components';
import {spacing} from '../../theme';

/** Each key of `icons` names a `{title, message}` pair under `keyPrefix` in settings.json. */
export function StatementList({keyPrefix, icons, tone, values}) {
  const {t} = useTranslation('settings', {keyPrefix});
  return (
    <ListCard>
      {Object.entries(icons).map(([key, icon]) => (
        <ListRow
          key={key}
          accessible
          icon={icon}
          tone={tone}
          title={t(`${key}.title`, values)}
          subtitle={t(`${key}.message`, values)}
          style={styles.row}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: spacing.md},
});
