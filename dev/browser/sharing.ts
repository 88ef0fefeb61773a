import type { Sharing } from '../../src/services/sharing';
import { temporaryPath } from '../standIns/files';
import { chooseFiles } from './chooseFiles';
import type { BrowserDisk } from './disk';

const download = (name: string, contents: Blob) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(contents);
  link.click();
  URL.revokeObjectURL(link.href);
};

export const createBrowserSharing = (disk: BrowserDisk): Sharing => ({
  shareText: async text => download('Stampwell.txt', new Blob([text])),
  shareFile: async path => {
    const contents = await disk.find(path);
    if (!contents) throw new Error(`No such file: ${path}`);
    download(path.slice(path.lastIndexOf('/') + 1), contents);
  },
  pickFile: async () => {
    const [chosen] = await chooseFiles({});
    if (!chosen) return null;
    const copy = temporaryPath(disk);
    await disk.write(copy, chosen);
    return copy;
  },
});
