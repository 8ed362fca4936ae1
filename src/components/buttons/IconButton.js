import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../theme';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, size = 22, color, disabled = false, style, ...props}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: {opacity: 0.35},
});
