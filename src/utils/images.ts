import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

/** Opens the system photo picker, which needs no permission. Resolves to null when she cancels. */
export async function pickImage(): Promise<LocalImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ?? null;
}

/** Writes an upright JPEG of at most `maxSidePx` on its longer side, without metadata, to a temporary file. */
export async function resizeImage(uri: string, maxSidePx: number): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size is used because a picker may report the size before EXIF rotation, or as 0.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxSidePx) {
    context.resize(original.width > original.height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the native bitmaps now, instead of at the next garbage collection.
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return result;
}
