import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// The PDF viewer's page and packs, and the browser's QR decoder and fonts.
config.resolver.assetExts.push('html', 'pack', 'wasm', 'woff2');

export default config;
