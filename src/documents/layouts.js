import arimo from './fonts/arimo.json';
import tinos from './fonts/tinos.json';

const NAVY = '#17365D';

// The fallback families have the same metrics, so lines break alike if the font loads late.
const SERIF = {faces: tinos, name: 'Tinos', fallback: '"Times New Roman", Times, serif'};
const SANS = {faces: arimo, name: 'Arimo', fallback: 'Arial, Helvetica, sans-serif'};

/**
 * `fontSize` is in points and `leading` is a multiple of it. The server's word_styles.py gives the
 * Word export the same look.
 */
export const LAYOUTS = {
  ivy_mba: {
    font: SERIF,
    fontSize: 10.5,
    leading: 1.18,
    isTitleFirst: false,
    css: `
      header { text-align: center }
      h1 { font-size: 14pt; text-transform: uppercase }
      h2 { text-transform: uppercase; border-bottom: 0.75pt solid #000 }
      .organization { font-weight: 700; text-transform: uppercase }
      .title { font-style: italic }`,
  },
  minimal: {
    font: SANS,
    fontSize: 10,
    leading: 1.27,
    isTitleFirst: true,
    css: `
      body { color: #1A1A1A }
      h1 { font-size: 18pt }
      h2 { font-size: 1.2em }
      .title { font-weight: 700 }
      .contact, .detail { color: #4D4D4D }`,
  },
  pivot: {
    font: SANS,
    fontSize: 10.5,
    leading: 1.18,
    isTitleFirst: false,
    css: `
      h1 { font-size: 18pt; color: ${NAVY} }
      h2 { color: ${NAVY}; text-transform: uppercase; border-bottom: 0.75pt solid ${NAVY} }
      .organization { font-weight: 700 }
      .title { font-style: italic }`,
  },
};
