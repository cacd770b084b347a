import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const blobStore = createStore('tercet-files', 'blobs');

const readBlob = async (uri) => (await fetch(uri)).blob();

/** The `fileStore` service on IndexedDB blobs and object URLs. */
export const browserFileStore = {
  saveFile: async (userId, fileName, sourceUri) =>
    set(`${userId}/${fileName}`, await readBlob(sourceUri), blobStore),

  getFileUri: async (userId, fileName) =>
    URL.createObjectURL(await get(`${userId}/${fileName}`, blobStore)),

  deleteFile: (userId, fileName) => del(`${userId}/${fileName}`, blobStore),

  async deleteAccountFiles(userId) {
    const accountKeys = (await keys(blobStore)).filter((key) => key.startsWith(userId));
    await delMany(accountKeys, blobStore);
  },

  async uploadFile({ url, headers, signal, uri, mimeType, fields = {} }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', new Blob([await readBlob(uri)], { type: mimeType }));
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, data: await response.json() };
  },

  async downloadFile({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    const data = response.ok ? URL.createObjectURL(await response.blob()) : await response.json();
    return { status: response.status, data };
  },

  async shareFile(uri, { fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
