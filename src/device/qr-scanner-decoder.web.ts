import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Left alone, expo-camera's decoder would fetch its code from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  // As expo-camera imports it. What two chunks hold is moved to the app's start.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
