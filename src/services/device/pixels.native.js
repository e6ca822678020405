import {File} from 'expo-file-system';

const SIDE = 64;

/** A photo's pixels, made small. */
export async function pixelsOf(uri) {
  // Loaded only now, which keeps the app's start quick.
  const {AlphaType, ColorType, Skia} = require('@shopify/react-native-skia');
  const data = Skia.Data.fromBytes(await new File(uri).bytes());
  const photo = Skia.Image.MakeImageFromEncoded(data);
  const surface = Skia.Surface.Make(SIDE, SIDE);
  const whole = Skia.XYWHRect(0, 0, photo.width(), photo.height());
  const small = Skia.XYWHRect(0, 0, SIDE, SIDE);
  surface.getCanvas().drawImageRect(photo, whole, small, Skia.Paint());
  return surface.makeImageSnapshot().readPixels(0, 0, {
    width: SIDE,
    height: SIDE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
}
