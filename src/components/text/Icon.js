import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {useTheme} from '../../theme';

/** A decorative icon. `color` is a key of the theme's colors, or a color value. */
export function Icon({name, size = 20, color = 'textSecondary', style}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
}
