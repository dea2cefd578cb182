// The first screen waits for these, so a browser gets the Latin letters alone.
export { default as Montserrat_500Medium } from '@fontsource/montserrat/files/montserrat-latin-500-normal.woff2';
export { default as Montserrat_600SemiBold } from '@fontsource/montserrat/files/montserrat-latin-600-normal.woff2';
export { default as Montserrat_700Bold } from '@fontsource/montserrat/files/montserrat-latin-700-normal.woff2';
