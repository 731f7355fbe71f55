import { File, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';

export interface Attachment {
  /** A file on the phone, or a blob's address in the browser. */
  uri: string;
  /** Gets the share that has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
  /** The user gave up, which says nothing about the connection. */
  cancelled: AbortSignal;
}

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, unknown>;
  signal: AbortSignal;
}

const textOf = (fields: UploadRequest['fields']) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)] as const);

async function uploadFromBrowser(
  { url, headers, fields, signal }: UploadRequest,
  { uri, onProgress }: Attachment,
): Promise<Response> {
  const form = new FormData();
  for (const [name, value] of textOf(fields)) form.append(name, value);
  form.append('file', await (await fetch(uri)).blob());

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve(new Response(request.responseText, { status: request.status }));
    request.onerror = request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

async function uploadFromPhone(
  { url, headers, fields, signal }: UploadRequest,
  { uri, onProgress }: Attachment,
): Promise<Response> {
  const { body, status } = await new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: Object.fromEntries(textOf(fields)),
    headers,
    signal,
    // A background session would wait in silence for a server that cannot be reached.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return new Response(body, { status });
}

/** Posts a multipart form. `fetch` could too, but cannot tell how far it has come. */
export const upload = Platform.OS === 'web' ? uploadFromBrowser : uploadFromPhone;
