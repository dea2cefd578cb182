export { redirectSystemPath } from '@/features/files/shared-files';
