import {TouchableRipple} from 'react-native-paper';
import {useTheme} from '../../theme';

/** A pressable area with the theme's press feedback. The role defaults to "button". */
export function Touchable({role = 'button', children, ...props}) {
  const {colors} = useTheme();
  return (
    <TouchableRipple
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
