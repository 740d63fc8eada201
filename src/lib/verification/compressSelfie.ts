import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { discardPhoto } from "../files/photos";

const LONG_EDGE = 1080;

/** Makes an upright JPEG of at most 1080 px, deletes the original, and returns the new file. */
export async function compressSelfie(originalUri: string): Promise<string> {
  try {
    // Rendering applies the EXIF orientation. Only then is it known which edge is the long one.
    const context = ImageManipulator.manipulate(originalUri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > LONG_EDGE) {
      context.resize(width > height ? { width: LONG_EDGE } : { height: LONG_EDGE });
    }
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
  } finally {
    discardPhoto(originalUri);
  }
}
