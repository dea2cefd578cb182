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
import liberationSansBold from '../../assets/viewer/LiberationSans-Bold.pack';
import liberationSansBoldItalic from '../../assets/viewer/LiberationSans-BoldItalic.pack';
import liberationSansItalic from '../../assets/viewer/LiberationSans-Italic.pack';
import liberationSansRegular from '../../assets/viewer/LiberationSans-Regular.pack';
import openjpeg from '../../assets/viewer/openjpeg.pack';
import openjpegScript from '../../assets/viewer/openjpeg-script.pack';

/** Metro bundles only the assets that are imported by name. */
export const PACK_ASSETS: Record<Pack, number> = {
  'LiberationSans-Regular': liberationSansRegular,
  'LiberationSans-Bold': liberationSansBold,
  'LiberationSans-Italic': liberationSansItalic,
  'LiberationSans-BoldItalic': liberationSansBoldItalic,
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
