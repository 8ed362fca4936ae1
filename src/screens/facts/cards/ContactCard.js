import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, ListCard, Text} from '../../../components';
import {spacing} from '../../../theme';
import {CardHeading} from './CardHeading';

export function ContactCard({card, onEdit, banner}) {
  const {t} = useTranslation('facts');
  const {fullName, email, phone, city, links} = card.profile;
  const rows = [
    {icon: 'email-outline', value: email, placeholder: t('contact.noEmail')},
    {icon: 'phone-outline', value: phone, placeholder: t('contact.noPhone')},
    {icon: 'map-marker-outline', value: city, placeholder: t('contact.noCity')},
    ...links.map(link => ({icon: 'link-variant', value: link})),
  ];

  return (
    <ListCard>
      <View>
        {banner}
        <CardHeading
          card={card}
          description={fullName ? t('contact.description') : t('contact.noName')}
          onEdit={onEdit}
        />
      </View>
      <View style={styles.rows}>
        {rows.map(({icon, value, placeholder}, index) => (
          <View key={index} style={styles.row}>
            <Icon name={icon} />
            <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
              {value || placeholder}
            </Text>
          </View>
        ))}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.md, padding: spacing.lg},
  row: {flexDirection: 'row', gap: spacing.md},
  value: {flex: 1},
});
