import { ApiError, ValidationError } from '@curbloop/domain/errors.js';
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_UPLOAD_PIXELS,
  THUMBNAIL_EDGE_PIXELS,
} from '@curbloop/domain/photos.js';
import pLimit from 'p-limit';
import sharp from 'sharp';

const JPEG_QUALITY = 80;
const SIGNATURE_BYTES = 12;
// JPEG, PNG or WebP. Checked before sharp runs, so that no upload reaches its other decoders.
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// sharp shares Node's four worker threads with file reads and route planning.
const limitConcurrency = pLimit(2);

function rejectDamagedImage(error) {
  const [reason] = error.message.split('\n');
  throw new ValidationError(`photo: must be a complete, undamaged image; ${reason}`);
}

async function assertAcceptedImage(bytes) {
  if (bytes.length === 0) throw new ValidationError('photo: must not be empty; received 0 bytes');
  if (!ACCEPTED_SIGNATURE.test(bytes.toString('latin1', 0, SIGNATURE_BYTES))) {
    throw new ValidationError('photo: must be a JPEG, PNG or WebP image; received another format');
  }
  const { width, height } = await sharp(bytes, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedImage);
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      413,
      'payload_too_large',
      `photo: must have at most ${MAX_UPLOAD_PIXELS} pixels; received ${width} x ${height}`,
    );
  }
}

function encodeJpeg(bytes, maxEdgePixels) {
  // The default, `warning`, rejects the harmless faults in the JPEGs of some cameras.
  return sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * Re-encodes an upload as upright sRGB JPEGs without metadata.
 *
 * @returns {Promise<{ full: Buffer, thumbnail: Buffer }>}
 * @throws {ApiError} 400 for an empty or damaged file or another format, 413 for too many pixels.
 */
export function encodePhoto(bytes) {
  return limitConcurrency(async () => {
    await assertAcceptedImage(bytes);
    const full = await encodeJpeg(bytes, MAX_PHOTO_EDGE_PIXELS).catch(rejectDamagedImage);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
  });
}
