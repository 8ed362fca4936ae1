import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, InitialAvatar, Text, Touchable} from '../../components';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {radii, sizes, spacing} from '../../theme';
import {formatShortDate} from '../../utils/calendarDates';

const NO_BREAK_SPACE = '\u00a0';

export function ContactRow({contact, isPending, onEdit, onToggleReplied}) {
  const {t} = useTranslation('outreach');
  const {isNarrow} = useWindowSizeClass();
  const {name, connection, contactedOn, replied} = contact;
  const date = formatShortDate(contactedOn).replaceAll(' ', NO_BREAK_SPACE);
  const details = `${t(`connections.${connection}`)} · ${date}`;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, details, isPending && t('contacts.pending')].filter(Boolean).join(', ')}
        accessibilityHint={t('contacts.edit')}
        onPress={onEdit}
        style={styles.contact}>
        {isNarrow ? null : <InitialAvatar name={name} letterCount={2} size={38} />}
        <View style={styles.texts}>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
          {isPending ? (
            <Badge tone="warning" icon="cloud-sync-outline" label={t('contacts.pending')} />
          ) : null}
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={t('contacts.repliedLabel', {name})}
        aria-checked={replied}
        onPress={onToggleReplied}
        style={styles.toggle}>
        <Badge
          tone={replied ? 'success' : 'neutral'}
          icon={replied ? 'check-circle' : 'circle-outline'}
          label={t(replied ? 'contacts.replied' : 'contacts.noReply')}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs},
  contact: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  texts: {flex: 1, alignItems: 'flex-start', gap: 2},
  toggle: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
