import { getDocumentAsync } from 'expo-document-picker';

import { isProblemCode } from '@/domain/problems';

import { ApiError } from './api';
import { startFile } from './files';
import type { FileName } from './fileTypes';

// Files too large to hold in memory, and calls that take long enough to need their progress shown.

interface Line {
  server: string;
  token: string;
}

export interface PickedFile {
  name: string;
  size: number;
  /** React Native sends a file by its address. */
  body: Blob | { uri: string };
}

/** Any type: phones know none for most map formats, and would grey those files out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return (
    asset && { name: asset.name, size: asset.size ?? 0, body: asset.file ?? { uri: asset.uri } }
  );
}

interface Message<Report> {
  progress?: number;
  report?: Report;
  error?: { code?: unknown };
}

function failureOf(status: number, text: string): ApiError {
  const { error } = (text.startsWith('{') ? JSON.parse(text) : {}) as Message<never>;
  if (isProblemCode(error?.code)) return new ApiError(status, error.code, error);
  return status === 413 ? new ApiError(status, 'fileTooLarge') : new ApiError(0, 'unreachable');
}

/** The last whole event of a stream, which may end in half of the next. */
const lastEvent = (stream: string) =>
  stream
    .split('\n\n')
    .at(-2)
    ?.replace(/^data: /, '') ?? '{}';

export interface Progress {
  stage: 'sending' | 'reading' | 'saving' | 'undoing';
  share: number;
}

interface Following {
  file?: PickedFile | undefined;
  onProgress: (progress: Progress) => void;
  signal?: AbortSignal;
}

/** By XMLHttpRequest, since fetch does not tell how far an upload has come. */
export function callWithProgress<Report>(
  { server, token }: Line,
  method: 'POST' | 'DELETE',
  path: string,
  { file, onProgress, signal }: Following,
): Promise<Report> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const latest = () => JSON.parse(lastEvent(request.responseText)) as Message<Report>;
    request.open(method, server + path);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.setRequestHeader('Accept', 'text/event-stream');
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress({ stage: loaded < total ? 'sending' : 'reading', share: loaded / total });
    request.onprogress = () => {
      const share = request.status === 200 ? latest().progress : undefined;
      if (share !== undefined)
        onProgress({ stage: method === 'POST' ? 'saving' : 'undoing', share });
    };
    request.onloadend = () => {
      const { status, responseText } = request;
      const report = status === 200 && latest().report;
      if (report) resolve(report);
      else reject(failureOf(status, status === 200 ? lastEvent(responseText) : responseText));
    };
    signal?.addEventListener('abort', () => request.abort());
    request.send(file?.body as Blob | undefined);
  });
}

/** Hands the file to the user only once all of it has come. */
export async function downloadFile(
  { server, token }: Line,
  path: string,
  name: FileName,
  onBytes: (received: number) => void,
): Promise<void> {
  const lost = () => Promise.reject(new ApiError(0, 'unreachable'));
  const response = await fetch(server + path, {
    headers: { Authorization: `Bearer ${token}` },
  }).catch(lost);
  if (!response.ok || !response.body) throw failureOf(response.status, await response.text());
  const [reader, file] = [response.body.getReader(), startFile(name)];
  try {
    for (let received = 0; ;) {
      const { done, value } = await reader.read().catch(lost);
      if (done) break;
      file.write(value);
      onBytes((received += value.length));
    }
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.offer();
}
