import {Avatar} from 'react-native-paper';
import {useTheme} from '../../theme';
import {Icon} from '../text/Icon';

export function RoundIcon({icon, tone = 'accent', size = 36, style}) {
  const {foreground, background} = useTheme().tones[tone];
  const renderIcon = () => <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />;
  return (
    <Avatar.Icon icon={renderIcon} size={size} style={[{backgroundColor: background}, style]} />
  );
}
