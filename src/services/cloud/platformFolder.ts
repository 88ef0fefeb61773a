import type { Files } from '../files';
import { createICloudFolder } from './icloud';
import { sleep } from './sleep';

/** For iOS, which has no Google sign-in linked and so must not import it. */
export const openPlatformFolder = (_files: Files) => createICloudFolder(sleep);
