import { LIMITS } from '@kursiva/core/rules/limits';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AddDocument } from '@/features/documents/AddDocument';
import { useConnection } from '@/store/connection';
import { renderOnScreen, signInAs } from '../support/render';
import { disk, upload } from './phoneDisk';

jest.mock('expo-file-system', () => jest.requireActual('./phoneDisk'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const STUDENT = '7d0f3c52-6a1e-4b57-9c1d-2f4e8a9b0c11';

const press = async (name: string, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** An image here is the text of its size, such as `4000x3000`. */
function editImage(uri: string) {
  let [width = 0, height = 0] = String(disk.get(uri)).split('x').map(Number);
  return {
    release() {},
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    async renderAsync() {
      if (!width) throw new Error('Could not decode the image');
      const saved = `${width}x${height}`;
      async function saveAsync({ format }) {
        disk.set('file:///cache/ImageManipulator/1.jpg', `${saved} ${format}`);
        return { uri: 'file:///cache/ImageManipulator/1.jpg' };
      }
      return { width, height, saveAsync };
    },
  };
}

function gives(picker, content: string, asset = {}) {
  picker.mockImplementation(async () => {
    disk.set('file:///cache/picked', content);
    return { canceled: false, assets: [{ uri: 'file:///cache/picked', ...asset }] };
  });
}

const allowCamera = (granted: boolean) =>
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

beforeEach(async () => {
  jest.clearAllMocks();
  disk.clear();
  allowCamera(true);
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(editImage);
  upload.mockResolvedValue({ status: 201, body: '{}' });
  await signInAs('owner');
  renderOnScreen(<AddDocument studentId={STUDENT} />);
});

test.each([
  ['6048x8064', '1800x2400 jpeg'],
  ['8064x6048', '2400x1800 jpeg'],
  ['1200x1600', '1200x1600 jpeg'],
])('a photo of %s is uploaded as %s, and no copy stays on the phone', async (taken, sent) => {
  gives(launchCameraAsync, taken);
  await press('Take a photo');
  await press('Health report', 'radio');
  await press('Upload');

  await screen.findByText('Document uploaded');
  expect(upload.mock.calls).toMatchObject([
    [
      {
        content: sent,
        url: `https://kursiva.example/api/students/${STUDENT}/documents`,
        headers: { Authorization: 'Bearer token', 'Idempotency-Key': expect.any(String) },
        fieldName: 'file',
        parameters: { kind: 'health', name: 'Health report' },
      },
    ],
  ]);
  await waitFor(() => expect([...disk.keys()]).toEqual([]));
});

test('a denied camera falls back to the file picker', async () => {
  allowCamera(false);
  gives(getDocumentAsync, '%PDF', { name: 'Öğrenci sözleşmesi.pdf', size: LIMITS.documentBytes });
  await press('Take a photo');
  await press('Contract', 'radio');
  await press('Upload');

  await screen.findByText('Document uploaded');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(upload.mock.calls).toMatchObject([
    [{ content: '%PDF', parameters: { name: 'Öğrenci sözleşmesi.pdf' } }],
  ]);
});

test('leaving that file picker explains why it opened', async () => {
  allowCamera(false);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await press('Take a photo');
  expect(
    await screen.findByRole('button', { name: 'Allow the camera in Settings' }),
  ).toBeOnTheScreen();
});

test.each([
  ['application/pdf', 'A document can be at most 10 MB.'],
  ['image/png', 'This file could not be read. Choose another one.'],
])(
  'an oversized %s that cannot be shrunk is turned away before it is sent',
  async (mimeType, message) => {
    gives(getDocumentAsync, 'no image', {
      name: 'tarama',
      mimeType,
      size: LIMITS.documentBytes + 1,
    });
    await press('Choose a file');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect([...disk.keys()]).toEqual([]);
  },
);

test('a failed upload keeps its file, and is sent again under the same key', async () => {
  upload.mockResolvedValueOnce({ status: 500, body: '{"code":"server_error"}' });
  gives(getDocumentAsync, '%PDF', { name: 'kimlik.pdf' });
  await press('Choose a file');
  await press('ID', 'radio');
  await press('Upload');
  await screen.findByText('Something went wrong on our side. Try again.');
  await press('Upload');

  await screen.findByText('Document uploaded');
  const [[first], [second]] = upload.mock.calls;
  expect(second).toMatchObject({ content: '%PDF', headers: first.headers });
});

test('an upload shows its progress, and giving it up stops it without going offline', async () => {
  upload.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  gives(getDocumentAsync, '%PDF', { name: 'kimlik.pdf' });
  await press('Choose a file');
  await press('ID', 'radio');
  await press('Upload');
  await screen.findByText('Uploading… 0%');
  const [{ onProgress, signal }] = upload.mock.lastCall;
  act(() => onProgress({ bytesSent: 400, totalBytes: 1000 }));
  expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  await waitFor(() => expect([...disk.keys()]).toEqual([]));
  expect(signal.aborted).toBe(true);
  expect(useConnection.getState().offline).toBe(false);
});
