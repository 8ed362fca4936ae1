import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {IconButton, ListCard, Text} from '../../../components';
import {spacing} from '../../../theme';
import {FormSheet} from './FormSheet';
import {useFactForm} from './useFactForm';

/** `items` is `[{id, label}]`, in the saved order. */
export function ReorderSheet({items: savedItems, ...sheetProps}) {
  const {t} = useTranslation('facts');
  const formProps = useFactForm({
    initialValues: {items: savedItems},
    buildUpdate: values => ({orderedIds: values.items.map(item => item.id)}),
    onSaved: sheetProps.onClose,
  });
  const {items} = formProps.form.values;

  const moveItem = (fromIndex, toIndex) => {
    const reorderedItems = [...items];
    reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
    formProps.form.setFieldValue('items', reorderedItems);
    AccessibilityInfo.announceForAccessibility(
      t('reorder.moved', {position: toIndex + 1, total: items.length}),
    );
  };

  return (
    <FormSheet {...formProps} {...sheetProps}>
      <ListCard>
        {items.map(({id, label}, index) => (
          <View key={id} style={styles.row}>
            <Text numberOfLines={3} style={styles.label}>
              {label}
            </Text>
            <IconButton
              icon="arrow-up"
              color="accent"
              label={t('reorder.up', {name: label})}
              disabled={index === 0}
              onPress={() => moveItem(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              color="accent"
              label={t('reorder.down', {name: label})}
              disabled={index === items.length - 1}
              onPress={() => moveItem(index, index + 1)}
            />
          </View>
        ))}
      </ListCard>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg},
  label: {flex: 1},
});
