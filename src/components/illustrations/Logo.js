import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';

export function Logo({size = 40}) {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.primary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M13 15h22M13 23h14M13 31h6" stroke={colors.onPrimary} strokeWidth={3.4} />
        <Path d="M25 31l4 4 8-9" stroke={colors.logoCheck} strokeWidth={3.6} />
      </G>
    </Svg>
  );
}
