import {StyleSheet} from 'react-native';
import {ListRow} from '../cards/ListRow';
import {Icon} from '../text/Icon';
import {Sheet} from './Sheet';

/** `options` is `[{value, label, description?, icon?, tone?}]`. A choice closes the sheet. */
export function OptionSheet({options, value, onSelect, onClose, ...sheetProps}) {
  return (
    <Sheet onClose={onClose} contentStyle={styles.content} {...sheetProps}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            right={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
            }
            onPress={() => {
              onSelect(option.value);
              onClose();
            }}
            style={styles.row}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 0, paddingHorizontal: 0},
  row: {minHeight: 52, paddingHorizontal: 20},
});
