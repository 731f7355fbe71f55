import { documentFileName } from '@kursiva/core/rules/documents';
import type { StudentDocument } from '@kursiva/core/contract/documents';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// A document is on the device only while it is being uploaded or viewed: as a file in the app's
// cache on a phone, as a blob in a browser's memory.

const VIEWER_DIRECTORY = 'documents';
/** Expo's modules write these. On iOS, `uploads` holds the multipart body of an upload. */
const EXPO_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads'];

/** Gives the copy's address. */
export function makeTemporaryCopy(
  bytes: Uint8Array<ArrayBuffer>,
  type: StudentDocument['type'],
): string {
  if (Platform.OS === 'web') return URL.createObjectURL(new Blob([bytes], { type }));
  const file = new File(
    Paths.cache,
    VIEWER_DIRECTORY,
    documentFileName({ name: randomUUID(), type }),
  );
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function removeTemporaryCopy(uri: string): void {
  if (Platform.OS === 'web') return URL.revokeObjectURL(uri);
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** For the app's start: removes what was left when it was last closed in the middle of either. */
export async function removeLeftoverCopies(): Promise<void> {
  if (Platform.OS === 'web') return;
  for (const name of [VIEWER_DIRECTORY, ...EXPO_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
