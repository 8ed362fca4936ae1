import {useContext} from 'react';
import {Text as NativeText} from 'react-native';
import {useTheme} from '../../theme';
import {MaxFontScaleContext} from './FontScaleLimit';

/** `variant` is a key of the theme's typography and `color` a key of its colors. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const {colors, typography} = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
