import type { Files } from '../files';
import { createDriveFolder } from './drive';
import { sleep } from './sleep';

export const openPlatformFolder = (files: Files) =>
  createDriveFolder('https://www.googleapis.com', files, sleep);
