import { axiosBaseQuery } from './baseQuery';

// Decimal megabytes leave room for the multipart framing under the server's 20 MiB.
const MAX_FILE_BYTES = 20 * 1000 * 1000;
const UPLOAD_TIMEOUT_MS = 3 * 60 * 1000;

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** @type {import('./errors').ApiError} */
const FILE_TOO_LARGE_ERROR = {
  status: 413,
  code: 'file_too_large',
  reason: 'This file is larger than 20 MB. Choose a smaller one.',
  fields: [],
};

/**
 * Sends a file as multipart form data. Returns the result of a `queryFn`.
 *
 * @param {{ url: string, file: object }} request `file` comes from `filePicker.pickFile`.
 * @param {import('@reduxjs/toolkit/query').BaseQueryApi} api
 */
export async function uploadFile({ url, file }, api) {
  if (file.byteCount > MAX_FILE_BYTES) {
    return { error: FILE_TOO_LARGE_ERROR };
  }
  const data = new FormData();
  // React Native percent-encodes the name of a file part, so the name has its own field.
  data.append('fileName', file.name);
  data.append('file', file.formValue);

  const result = await axiosBaseQuery(
    {
      url,
      method: 'POST',
      data,
      // Android refuses form data under axios's default type. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
    api,
  );
  // A picker may not know the size, and the server's 413 has no reason.
  return result.error?.status === 413
    ? { error: FILE_TOO_LARGE_ERROR }
    : result;
}
