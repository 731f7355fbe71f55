import { DOCUMENT_TYPES } from '@kursiva/core/contract/documents';
import { LIMITS } from '@kursiva/core/rules/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { recordModalDismissal } from './modalDismissal';
import { removeTemporaryCopy } from './temporaryCopies';

/** A temporary copy, which whoever takes it must remove. */
export interface PickedDocument {
  uri: string;
  /** A photo has none. */
  name?: string;
}

/**
 * An A4 page at over 200 dpi. A JPEG of this quality takes about one byte a pixel even for pure
 * noise, so the largest square stays well under the limit.
 */
const LONGEST_SIDE = 2400;
const QUALITY = 0.8;

/** Saving anew also leaves out where and when the photo was taken. The original is removed. */
async function shrink(uri: string): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  try {
    let image = await editing.renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      editing.resize(
        image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE },
      );
      image = await editing.renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    editing.release();
    removeTemporaryCopy(uri);
  }
}

export async function pickFile(): Promise<PickedDocument | 'cancelled' | 'too_large'> {
  const { assets } = await getDocumentAsync({
    type: [...DOCUMENT_TYPES],
    copyToCacheDirectory: true,
    base64: false,
  });
  if (!assets?.[0]) return 'cancelled';
  recordModalDismissal('animated');
  const { uri, name, mimeType, size = 0 } = assets[0];
  if (size <= LIMITS.documentBytes) return { uri, name };
  if (mimeType?.startsWith('image/')) return { uri: await shrink(uri), name };
  removeTemporaryCopy(uri);
  return 'too_large';
}

export async function takePhoto(): Promise<PickedDocument | 'cancelled' | 'no_camera'> {
  const { granted } = await requestCameraPermissionsAsync();
  // Launching fails on a device that has no camera.
  const photo =
    granted && (await launchCameraAsync({ mediaTypes: 'images' }).catch(() => undefined));
  if (!photo) return 'no_camera';
  if (!photo.assets?.[0]) return 'cancelled';
  recordModalDismissal('animated');
  return { uri: await shrink(photo.assets[0].uri) };
}
