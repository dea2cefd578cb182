import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// The PDF viewer's page and the browser's QR decoder.
config.resolver.assetExts.push('html', 'wasm');

export default config;
