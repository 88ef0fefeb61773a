import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { phoneSharing } from '../../src/services/sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = '/cache/Café #1 100%.csv';
const URI = 'file:///cache/Caf%C3%A9%20%231%20100%25.csv';

test('shares text through the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });
  await phoneSharing.shareText('7 visits left');
  expect(share).toHaveBeenCalledWith({ message: '7 visits left' });
});

test('shares a file by its URI, whatever its name', async () => {
  await phoneSharing.shareFile(PATH, 'csv');
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'text/csv' });
});

test('gives the path of a picked file, or null if the user backs out', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: URI, name: 'cards.csv', lastModified: 0 }],
    })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await phoneSharing.pickFile()).toBe(PATH);
  expect(await phoneSharing.pickFile()).toBeNull();
});
