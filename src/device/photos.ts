import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A JPEG no larger than `longestSide`, so that it gets through a weak signal. */
export async function shrinkPhoto(
  { uri, width, height }: { uri: string; width: number; height: number },
  longestSide: number,
) {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.round(width * scale) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
}
