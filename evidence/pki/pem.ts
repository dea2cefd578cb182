export { certificatesIn, toPem } from './certificate';
