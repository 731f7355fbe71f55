import type { StudentDocument } from '@kursiva/core/contract/documents';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { DocumentContent } from '@/features/documents/DocumentContent';
import { removeLeftoverCopies } from '@/platform/temporaryCopies';
import { serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';
import { disk } from './phoneDisk';

jest.mock('expo-file-system', () => jest.requireActual('./phoneDisk'));

const BYTES = new Uint8Array([1, 2, 3]);

const view = (type: StudentDocument['type']) =>
  renderOnScreen(
    <DocumentContent document={{ id: 'document', name: 'Kimlik', type } as StudentDocument} />,
  );

beforeEach(async () => {
  disk.clear();
  await signInAs('owner');
  serve({ getDocumentFile: () => new Response(BYTES) });
});

test('an image is shown from a temporary copy, which is removed after viewing', async () => {
  view('image/png');
  const { source, javaScriptEnabled } = (await screen.findByLabelText('Kimlik')).props;
  expect(source.uri).toMatch(/^file:\/\/\/cache\/documents\/[\da-f-]+\.png$/);
  expect(String(disk.get(source.uri))).toBe('1,2,3');
  expect(javaScriptEnabled).toBe(false);

  screen.unmount();
  await waitFor(() => expect(disk.size).toBe(0));
});

test('a PDF is framed on iOS and lent to the reader on Android, and its copy is removed too', async () => {
  view('application/pdf');
  if (Platform.OS === 'ios') {
    expect((await screen.findByLabelText('Kimlik')).props.source.uri).toMatch(/\.pdf$/);
  } else {
    await userEvent.press(await screen.findByRole('button', { name: 'Open the PDF' }));
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: expect.stringMatching(/^content:.*\.pdf$/),
      type: 'application/pdf',
      flags: 1,
    });
  }
  expect(disk.size).toBe(1);

  screen.unmount();
  await waitFor(() => expect(disk.size).toBe(0));
});

test('a document that arrives after the viewer has closed leaves no copy', async () => {
  let arrive = (_: Response) => {};
  const requests = serve({ getDocumentFile: () => new Promise((resolve) => (arrive = resolve)) });
  view('image/png');
  await waitFor(() => expect(requests).toHaveLength(1));
  screen.unmount();

  const written = jest.spyOn(disk, 'set');
  await act(async () => arrive(new Response(BYTES)));
  await waitFor(() => expect(written).toHaveBeenCalled());
  await waitFor(() => expect(disk.size).toBe(0));
});

test('the next start removes what a closed app left behind, and nothing else', async () => {
  for (const path of [
    'documents/a.pdf',
    'ImagePicker/b.jpg',
    'DocumentPicker/c.pdf',
    'uploads/multipart-body',
    'fonts/d.ttf',
  ]) {
    disk.set(`file:///cache/${path}`, '');
  }
  await removeLeftoverCopies();
  expect([...disk.keys()]).toEqual(['file:///cache/fonts/d.ttf']);
});
