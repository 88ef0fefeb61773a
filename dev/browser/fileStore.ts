import { createStore } from 'idb-keyval';

/** Blobs by path. A folder is an empty one whose path ends in a slash. */
export const fileStore = createStore('stampwell-files', 'files');
