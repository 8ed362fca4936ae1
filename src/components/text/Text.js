import {Text as NativeText} from 'react-native';
import {useTheme} from '../../theme';

/** `variant` is a key of the theme's typography and `color` a key of its colors. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const {colors, typography} = useTheme();
  return (
    <NativeText
      style={[typography[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
