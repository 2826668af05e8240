import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Gives an upright JPEG with no metadata, as a file with a `size`, no longer than `side` pixels. */
export async function encodeJpeg({ uri }, { side, quality }) {
  // The picker's width and height may be missing, or not allow for the photo's rotation.
  let image = await render(uri);
  try {
    if (Math.max(image.width, image.height) > side) {
      const whole = image;
      image = await render(whole, whole.width >= whole.height ? { width: side } : { height: side });
      whole.release();
    }
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
  } finally {
    image.release();
  }
}
