import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { ExportButton } from '@/features/reports/report/ExportButton';
import { forgetSharedFile, shareFile } from '@/platform/shareFile';
import { setOffline } from '@/store/connection';
import { disk } from '../documents/phoneDisk';
import { refusal, serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';

jest.mock('expo-file-system', () => jest.requireActual('../documents/phoneDisk'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PERIOD = { from: '2026-08', to: '2027-01' };
/** A byte order mark and "Ş". */
const BYTES = [0xef, 0xbb, 0xbf, 0xc5, 0x9e];

const csv = () =>
  new Response(new Uint8Array(BYTES), {
    headers: {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': 'attachment; filename="kursiva-report.csv"',
    },
  });

async function pressExport() {
  renderOnScreen(<ExportButton endpoint="exportReport" filter={PERIOD} label="Export CSV" />);
  await userEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));
}

beforeEach(async () => {
  disk.clear();
  jest.mocked(shareAsync).mockReset();
  await signInAs('owner');
});

test('an export is written byte for byte and handed to the share sheet', async () => {
  const requests = serve({ exportReport: csv });
  await pressExport();

  const uri = 'file:///cache/outbox/kursiva-report.csv';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' })),
  );
  expect(String(disk.get(uri))).toBe(String(BYTES));
  expect(requests).toMatchObject([{ input: { ...PERIOD, language: 'en' } }]);

  act(() => setOffline(true));
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a refusal is shown, and nothing is shared', async () => {
  serve({ exportReport: () => refusal('forbidden') });
  await pressExport();
  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a file that cannot be shared is reported', async () => {
  serve({ exportReport: csv });
  jest.mocked(shareAsync).mockRejectedValue(new Error('No space left on device'));
  await pressExport();
  expect(await screen.findByText(/could not be saved on this device/)).toBeOnTheScreen();
});

test('the phone keeps only the file last shared, until it is forgotten', async () => {
  const file = { type: 'text/csv', bytes: new Uint8Array(BYTES) };
  await shareFile({ ...file, name: 'first.csv' });
  await shareFile({ ...file, name: '2026/27.csv' });
  expect([...disk.keys()]).toEqual(['file:///cache/outbox/2026-27.csv']);
  forgetSharedFile();
  expect(disk.size).toBe(0);
});
