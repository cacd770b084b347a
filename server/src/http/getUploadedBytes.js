import { HttpError } from './HttpError.js';

/** Returns the content of the multipart field `file`, from a request's `files`. */
export function getUploadedBytes(files) {
  // The validator also accepts a text field named `file`.
  if (!files?.length)
    throw new HttpError(415, 'unsupported_media_type', 'file must be a file part');
  return files[0].buffer;
}
