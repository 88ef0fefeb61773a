export const toFileUri = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = (fileUri: string) =>
  decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
