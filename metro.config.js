import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// The PDF viewer's page, and the browser's QR decoder and fonts.
config.resolver.assetExts.push('html', 'wasm', 'woff2');

export default config;
