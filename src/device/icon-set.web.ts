import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons/glyphs.json';
import font from '../../assets/icons/ionicons.woff2';

/** The first screen waits for the font, so scripts/build-icons.ts cuts it to the icons in use. */
export const Ionicons = createIconSet(glyphs, 'ionicons', font);
