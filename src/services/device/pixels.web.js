const SIDE = 64;

/** A photo's pixels, made small. */
export async function pixelsOf(uri) {
  const photo = Object.assign(new Image(), {src: uri});
  await photo.decode();
  const canvas = new OffscreenCanvas(SIDE, SIDE).getContext('2d');
  canvas.drawImage(photo, 0, 0, SIDE, SIDE);
  return canvas.getImageData(0, 0, SIDE, SIDE).data;
}
