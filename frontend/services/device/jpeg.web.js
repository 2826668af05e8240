export async function encodeJpeg({ file }, { side, quality }) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, side / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = Object.assign(canvas.getContext('2d'), {
    imageSmoothingQuality: 'high',
    fillStyle: 'white',
  });
  // JPEG has no transparency, and would turn it black.
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
