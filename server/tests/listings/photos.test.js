import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { postPhoto, submitListing, uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { MAX_UNATTACHED_PHOTOS, MAX_UPLOAD_BYTES } from '@curbloop/domain/photos.js';
import { DAY_MS, HOUR_MS } from '@curbloop/domain/time.js';
import sharp from 'sharp';
import { describe, it } from 'vitest';
import { createPendingListing } from '../support/listings.js';
import {
  advanceClock,
  createTestUser,
  drainJobs,
  sendAnonymousRequest,
  startTestServer,
} from '../support/testServer.js';

const server = await startTestServer();

function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function uploadAndDownload(bytes, query = '') {
  const photoId = await uploadTestPhoto(await createTestUser(), bytes);
  return sharp((await sendAnonymousRequest('GET', `/media/${photoId}${query}`)).body);
}

async function getDimensions(image) {
  const { width, height } = await image.metadata();
  return [width, height];
}

async function getPhotoStatus(photoId, query = '') {
  return (await sendAnonymousRequest('GET', `/media/${photoId}${query}`)).status;
}

const jpegBytes = await createImage(400, 300).jpeg().toBuffer();
const pngBytes = await createImage(400, 300).png().toBuffer();
const webpBytes = await createImage(400, 300).webp().toBuffer();

describe('POST /media', () => {
  for (const [format, bytes] of Object.entries({
    JPEG: jpegBytes,
    PNG: pngBytes,
    WebP: webpBytes,
  })) {
    it(`serves a ${format} upload as a JPEG`, async () => {
      const image = await uploadAndDownload(bytes);

      assert.equal((await image.metadata()).format, 'jpeg');
    });
  }

  it('reduces the long edge to 1600 pixels', async () => {
    const image = await uploadAndDownload(await createImage(1000, 2000).jpeg().toBuffer());

    assert.deepEqual(await getDimensions(image), [800, 1600]);
  });

  it('does not enlarge a small photo', async () => {
    assert.deepEqual(await getDimensions(await uploadAndDownload(jpegBytes)), [400, 300]);
  });

  it('makes a thumbnail with a long edge of 480 pixels', async () => {
    const bytes = await createImage(1200, 900).jpeg().toBuffer();

    const image = await uploadAndDownload(bytes, '?size=thumbnail');

    assert.deepEqual(await getDimensions(image), [480, 360]);
  });

  it('turns a photo upright by its orientation tag', async () => {
    const bytes = await createImage(200, 100, 'black')
      .extend({ right: 200, background: 'white' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const image = await uploadAndDownload(bytes);

    const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
    assert.deepEqual(
      { width: info.width, height: info.height, top: data[0], bottom: data.at(-1) },
      { width: 100, height: 400, top: 0, bottom: 255 },
    );
  });

  it('drops GPS tags and all other metadata', async () => {
    const bytes = await createImage(400, 300)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 57/1 40/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const metadata = await (await uploadAndDownload(bytes)).metadata();

    assert.deepEqual(
      ['exif', 'xmp', 'icc', 'orientation'].filter((name) => name in metadata),
      [],
    );
  });

  it('puts a transparent image on white', async () => {
    const image = await uploadAndDownload(await createImage(8, 8, '#0000').png().toBuffer());

    assert.equal((await image.raw().toBuffer())[0], 255);
  });

  it('accepts a file of exactly 10 MB', async () => {
    const response = await postPhoto(
      await createTestUser(),
      Buffer.concat([jpegBytes], MAX_UPLOAD_BYTES),
    );

    assert.equal(response.status, 201);
  });

  const refusals = [
    ['an empty file', Buffer.alloc(0), 400, /must not be empty/],
    ['a truncated JPEG', jpegBytes.subarray(0, -200), 400, /must be a complete/],
    ['a truncated PNG', pngBytes.subarray(0, -200), 400, /must be a complete/],
    ['a truncated WebP', webpBytes.subarray(0, -100), 400, /must be a complete/],
    [
      'an SVG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      /JPEG, PNG or WebP/,
    ],
    ['a HEIC file', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 400, /JPEG, PNG or WebP/],
    [
      'a file over 10 MB',
      Buffer.concat([jpegBytes], MAX_UPLOAD_BYTES + 1),
      413,
      /at most 10485760 bytes/,
    ],
  ];
  for (const [description, bytes, expectedStatus, expectedMessage] of refusals) {
    it(`returns ${expectedStatus} for ${description}`, async () => {
      const response = await postPhoto(await createTestUser(), bytes);

      assert.equal(response.status, expectedStatus);
      assert.match(response.body.error.message, expectedMessage);
    });
  }

  it('returns 413 for an image over 25 megapixels', async () => {
    const bytes = await createImage(5001, 5000).jpeg().toBuffer();

    const response = await postPhoto(await createTestUser(), bytes);

    assert.equal(response.status, 413);
    assert.match(response.body.error.message, /received 5001 x 5000/);
  });

  it('returns 400 for a file in another field', async () => {
    assert.equal((await postPhoto(await createTestUser(), jpegBytes, 'image')).status, 400);
  });

  it('returns 400 for a body that is not multipart', async () => {
    const user = await createTestUser();

    assert.equal((await user.post('/media', { photo: 'text' })).status, 400);
  });

  it('refuses a user who is at the limit of unattached photos', async () => {
    const user = await createTestUser();
    await server.context.db.execute(
      'INSERT INTO photos (user_id, created_at) SELECT $1, now() FROM generate_series(1, $2)',
      [user.id, MAX_UNATTACHED_PHOTOS],
    );

    const response = await postPhoto(user, jpegBytes);

    assert.equal(response.body.error.code, 'photo_limit_reached');
  });
});

describe('photo lifetime', () => {
  it('returns 404 for an unknown photo', async () => {
    assert.equal(await getPhotoStatus(randomUUID()), 404);
  });

  it('keeps an unattached photo for 23 hours', async () => {
    const photoId = await uploadTestPhoto(await createTestUser());

    await advanceClock(23 * HOUR_MS);

    assert.equal(await getPhotoStatus(photoId), 200);
  });

  it('deletes both sizes of an unattached photo after a day', async () => {
    const photoId = await uploadTestPhoto(await createTestUser());

    await advanceClock(DAY_MS);

    assert.equal(await getPhotoStatus(photoId), 404);
    assert.equal(await getPhotoStatus(photoId, '?size=thumbnail'), 404);
  });

  it('keeps an attached photo after a day', async () => {
    const { listing } = await createPendingListing();

    await advanceClock(DAY_MS);

    assert.equal(await getPhotoStatus(listing.photoIds[0]), 200);
  });

  it('deletes a photo that an edit replaces', async () => {
    const { host, listing } = await createPendingListing();

    await host.patch(`/listings/${listing.id}`, { photoIds: [await uploadTestPhoto(host)] });
    await drainJobs();

    assert.equal(await getPhotoStatus(listing.photoIds[0]), 404);
  });

  it('deletes the photos of a deleted listing', async () => {
    const { host, listing } = await createPendingListing();

    await host.delete(`/listings/${listing.id}`);
    await drainJobs();

    assert.equal(await getPhotoStatus(listing.photoIds[0]), 404);
  });

  it('keeps a released photo that another listing shows', async () => {
    const { host, listing } = await createPendingListing();
    await submitListing(host, { ...createUniquePosition(), photoIds: listing.photoIds });

    await host.delete(`/listings/${listing.id}`);
    await drainJobs();

    assert.equal(await getPhotoStatus(listing.photoIds[0]), 200);
  });

  it("refuses to attach another user's photo", async () => {
    const { host, listing } = await createPendingListing();
    const photoIds = [await uploadTestPhoto(await createTestUser())];

    const response = await host.patch(`/listings/${listing.id}`, { photoIds });

    assert.equal(response.status, 400);
    assert.deepEqual(response.body.error.details, { missingPhotoIds: photoIds });
  });
});
