import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { toFileUri, toPath } from './fileUri';

export type FileType = 'csv' | 'tar' | 'txt';

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Resolves when the share sheet closes. Another app may read the file later. */
  shareFile(path: string, type: FileType): Promise<void>;
  /** Resolves to the path of a temporary copy, which the caller removes. */
  pickFile(): Promise<string | null>;
}

/** For Android. iOS goes by the file's extension. */
const MIME_TYPES = {
  csv: 'text/csv',
  tar: 'application/x-tar',
  txt: 'text/plain',
};

export const phoneSharing: Sharing = {
  shareText: async message => {
    await Share.share({ message });
  },
  shareFile: (path, type) =>
    shareAsync(toFileUri(path), { mimeType: MIME_TYPES[type] }),
  pickFile: async () => {
    // Any type, since providers disagree on what a CSV or a tar file is.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0] ? toPath(assets[0].uri) : null;
  },
};
