import type { Pack } from '@viewer/packs';
import buttonStates from '../../assets/viewer/button-states.pack';
import cmaps from '../../assets/viewer/cmaps.pack';
import foxitDingbats from '../../assets/viewer/FoxitDingbats.pack';
import foxitFixed from '../../assets/viewer/FoxitFixed.pack';
import foxitFixedBold from '../../assets/viewer/FoxitFixedBold.pack';
import foxitFixedBoldItalic from '../../assets/viewer/FoxitFixedBoldItalic.pack';
import foxitFixedItalic from '../../assets/viewer/FoxitFixedItalic.pack';
import foxitSerif from '../../assets/viewer/FoxitSerif.pack';
import foxitSerifBold from '../../assets/viewer/FoxitSerifBold.pack';
import foxitSerifBoldItalic from '../../assets/viewer/FoxitSerifBoldItalic.pack';
import foxitSerifItalic from '../../assets/viewer/FoxitSerifItalic.pack';
import foxitSymbol from '../../assets/viewer/FoxitSymbol.pack';
import jbig2 from '../../assets/viewer/jbig2.pack';
import lacreSansBold from '../../assets/viewer/LacreSans-Bold.pack';
import lacreSansBoldItalic from '../../assets/viewer/LacreSans-BoldItalic.pack';
import lacreSansItalic from '../../assets/viewer/LacreSans-Italic.pack';
import lacreSansRegular from '../../assets/viewer/LacreSans-Regular.pack';
import openjpeg from '../../assets/viewer/openjpeg.pack';
import openjpegScript from '../../assets/viewer/openjpeg-script.pack';

/** Metro bundles only the assets that are imported by name. */
export const PACK_ASSETS: Record<Pack, number> = {
  'LacreSans-Regular': lacreSansRegular,
  'LacreSans-Bold': lacreSansBold,
  'LacreSans-Italic': lacreSansItalic,
  'LacreSans-BoldItalic': lacreSansBoldItalic,
  FoxitSerif: foxitSerif,
  FoxitSerifBold: foxitSerifBold,
  FoxitSerifItalic: foxitSerifItalic,
  FoxitSerifBoldItalic: foxitSerifBoldItalic,
  FoxitFixed: foxitFixed,
  FoxitFixedBold: foxitFixedBold,
  FoxitFixedItalic: foxitFixedItalic,
  FoxitFixedBoldItalic: foxitFixedBoldItalic,
  FoxitDingbats: foxitDingbats,
  FoxitSymbol: foxitSymbol,
  jbig2,
  openjpeg,
  'button-states': buttonStates,
  'openjpeg-script': openjpegScript,
  cmaps,
};
