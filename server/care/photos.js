import {promisify} from 'node:util';
import express from 'express';
import {isBlack} from '../../domain/input/photo.js';
import {Refusal} from '../../domain/refusal.js';

const SIDE = 256;
const readBytes = promisify(express.raw({type: 'image/*', limit: '10mb'}));

/** The request's photo as a small JPEG. Writing it anew drops all metadata. */
export async function photoOfCall({request, response}) {
  await readBytes(request, response);
  // A JSON body would be read by sharp as options or as a path.
  if (!Buffer.isBuffer(request.body)) throw new Refusal('badPhoto');
  const {default: sharp} = await import('sharp');
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({
    operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'],
  });
  let jpeg;
  try {
    jpeg = await sharp(request.body, {limitInputPixels: 50_000_000})
      .autoOrient()
      .resize(SIDE, SIDE)
      .jpeg({quality: 70})
      .toBuffer();
  } catch {
    throw new Refusal('badPhoto');
  }
  if (isBlack(await sharp(jpeg).ensureAlpha().raw().toBuffer()))
    throw new Refusal('darkPhoto');
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
