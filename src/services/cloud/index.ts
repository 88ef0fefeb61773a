import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { Files } from '../files';
import { createCloudBackup } from './folder';
import { openPlatformFolder } from './platformFolder';

export const phoneCloudBackup = (files: Files) =>
  createCloudBackup(
    Platform.OS === 'ios' ? 'icloud' : 'drive',
    () => {
      // On iOS it would otherwise probe a Google host.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return openPlatformFolder(files);
    },
    async () => (await NetInfo.refresh()).isConnected === false,
  );
