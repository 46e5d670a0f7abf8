import { createCanvas, loadImage } from '@napi-rs/canvas';

// Far more than the model needs, and it bounds the work on a full-size photograph.
const LONGEST_SIDE = 1600;

/** An image file's bytes as the RGBA picture that the scanner takes. */
export async function decodePicture(bytes) {
  const image = await loadImage(bytes);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(side =>
    Math.ceil(side * scale),
  );
  const context = createCanvas(width, height).getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return {
    width,
    height,
    data: context.getImageData(0, 0, width, height).data,
  };
}
