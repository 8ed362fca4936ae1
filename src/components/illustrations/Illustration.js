import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';

// Glyphs are drawn around the origin, inside a badge of radius 17. Colors are theme keys.
const CHECK_GLYPH = 'M-7.5 0.5l5 5.5 10-12';
const VARIANTS = {
  document: {tone: 'accent', badge: 'illustrationSuccess', glyph: CHECK_GLYPH},
  success: {tone: 'success', badge: 'illustrationSuccess', glyph: CHECK_GLYPH},
  search: {tone: 'accent', badge: 'primary', glyph: 'M4-2a6 6 0 1 1-12 0 6 6 0 0 1 12 0M3 3l5 5'},
  error: {tone: 'error', badge: 'error', ink: 'surface', glyph: 'M0-8v9M0 8v0.1'},
  offline: {
    tone: 'warning',
    badge: 'warning',
    ink: 'surface',
    glyph: 'M-9-3a13 13 0 0 1 18 0M-4.5 2.5a7 7 0 0 1 9 0M0 8v0.1',
  },
  mail: {tone: 'accent', badge: 'primary', glyph: 'M-9-6.5h18v13h-18zM-9-6l9 7 9-7'},
};

/** `name` is one of document, success, search, error, offline and mail. */
export function Illustration({name = 'document', size = 150}) {
  const {colors, tones} = useTheme();
  const {tone, badge, glyph, ink = 'onPrimary'} = VARIANTS[name];
  const {foreground, background} = tones[tone];

  return (
    <Svg width={size} height={size} viewBox="0 0 150 150" aria-hidden>
      <Circle cx={75} cy={75} r={74} fill={background} />
      <Rect
        x={28}
        y={13}
        width={94}
        height={122}
        rx={10}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Rect x={36} y={64} width={78} height={18} rx={5} fill={background} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M44 35h36" stroke={colors.text} strokeWidth={6} />
        <Path d="M44 55h62M44 91h62M44 105h52M44 119h34" stroke={colors.border} strokeWidth={5} />
        <Path d="M44 73h54" stroke={foreground} strokeWidth={5.5} />
        <G transform="translate(128 73)">
          <Circle r={17} fill={colors[badge]} />
          <Path d={glyph} stroke={colors[ink]} strokeWidth={name === 'mail' ? 2.4 : 3.4} />
        </G>
      </G>
    </Svg>
  );
}
