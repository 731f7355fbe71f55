import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface SharedFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A browser may ask where to save before it reads the address. */
const ADDRESS_LIFE_MS = 60_000;

function downloadInBrowser({ name, type, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}

const outbox = () => new Directory(Paths.cache, 'outbox');

/** The file last shared holds personal data, so it does not outlast the sign-in. */
export function forgetSharedFile(): void {
  if (Platform.OS !== 'web' && outbox().exists) outbox().delete();
}

/** Opens the phone's share sheet with the file, or downloads it on the web. */
export async function shareFile(shared: SharedFile): Promise<void> {
  if (Platform.OS === 'web') return downloadInBrowser(shared);
  // Android's chosen app reads the file after the sheet has closed, so it is the next share that
  // deletes it.
  forgetSharedFile();
  const file = new File(outbox().uri, shared.name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create({ intermediates: true });
  file.write(shared.bytes);
  await shareAsync(file.uri, { mimeType: shared.type, dialogTitle: shared.name });
}
