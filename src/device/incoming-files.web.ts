import type { LocalFile } from './files-shared';

// No other app shares files with a page.
export const announcesFiles: (url: string) => boolean = () => false;
export const receiveFiles: (url: string) => Promise<LocalFile[]> = async () => [];
