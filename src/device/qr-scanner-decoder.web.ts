import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, expo-camera's decoder would fetch its code from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
