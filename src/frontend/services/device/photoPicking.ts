import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE = 1440;
const JPEG_QUALITY = 0.8;

/** Where the picker put its copy of the chosen picture. */
export async function choosePicture(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}

/** Encodes the pixels afresh, which leaves the location and all other metadata behind. */
export async function shrinkToJpeg(source: string): Promise<{ fileUri: string; dataUri: string }> {
  const context = ImageManipulator.manipulate(source);
  // Measured once upright, since a camera stores a portrait on its side.
  const upright = await context.renderAsync();
  if (Math.max(upright.width, upright.height) > LONGEST_SIDE)
    context.resize(upright.width > upright.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const shrunk = await context.renderAsync();
  const { uri, base64 } = await shrunk.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  for (const held of [context, upright, shrunk]) held.release();
  return { fileUri: uri, dataUri: `data:image/jpeg;base64,${base64}` };
}
