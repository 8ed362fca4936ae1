import {createContext} from 'react';

// Headers and footers do not scroll, so at the largest text sizes they would cover the content.
const PINNED_MAX_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext(undefined);

/** Limit the system text size of the Text inside, or lift the limit with `isLimited` false. */
export function FontScaleLimit({isLimited = true, children}) {
  return (
    <MaxFontScaleContext.Provider value={isLimited ? PINNED_MAX_FONT_SCALE : undefined}>
      {children}
    </MaxFontScaleContext.Provider>
  );
}
