import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Resolved on each use, because iOS moves the app's directories between updates.
const getAccountDirectory = (userId) => new Directory(Paths.document, userId);
const getAccountFile = (userId, fileName) => new File(getAccountDirectory(userId), fileName);
const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

// expo-file-system reports a download's HTTP failure only in the error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const fileStore = {
  /** Copies a purgeable file into the account's permanent directory. */
  async saveFile(userId, fileName, sourceUri) {
    getAccountDirectory(userId).create({ idempotent: true });
    await new File(sourceUri).copy(getAccountFile(userId, fileName));
  },

  getFileUri: async (userId, fileName) => getAccountFile(userId, fileName).uri,

  deleteFile: async (userId, fileName) => deleteIfPresent(getAccountFile(userId, fileName)),

  async deleteAccountFiles(userId) {
    deleteIfPresent(getAccountDirectory(userId));
    deleteIfPresent(getDownloadDirectory());
  },

  /** Resolves to `{ status, data }` for any HTTP status. */
  async uploadFile({ url, headers, signal, uri, mimeType, fields }) {
    const { status, body } = await new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
      parameters: fields,
      mimeType,
      headers,
      signal,
    });
    // A proxy answers errors, such as its own size limit, with an HTML page.
    const isProxyError = status >= 400 && !body.startsWith('{');
    return { status, data: isProxyError ? null : JSON.parse(body) };
  },

  /** Resolves to `{ status, data }` for any HTTP status. On success, `data` is the file's URI. */
  async downloadFile({ url, headers, signal, fileName }) {
    getDownloadDirectory().create({ idempotent: true });
    try {
      const file = await File.downloadFileAsync(url, new File(getDownloadDirectory(), fileName), {
        headers,
        signal,
        idempotent: true,
      });
      return { status: 200, data: file.uri };
    } catch (error) {
      const status = Number(error.message.match(DOWNLOAD_STATUS_PATTERN)?.[1]);
      if (!status) throw error;
      return { status, data: status === 401 ? { code: 'unauthorized' } : null };
    }
  },

  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
};
