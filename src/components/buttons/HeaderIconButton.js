import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton';

/** The action at the end of a screen's header. Its glyph aligns with the page's padding. */
export function HeaderIconButton(props) {
  return <IconButton size={24} color="accent" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {marginRight: -10},
});
