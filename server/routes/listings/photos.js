import { photoQuerySchema, photoSchema } from '@curbloop/domain/photos.js';
import { idParamsSchema } from '@curbloop/domain/schemas.js';
import { parsePhotoUpload } from '../../middleware/photoUpload.js';
import { readPhotoFile } from '../../services/photos/files.js';
import { createPhoto } from '../../services/photos/photos.js';

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  // `private` keeps a deleted photo out of shared caches.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const photoRoutes = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP image in the multipart field `photo`',
    access: 'user',
    parseBody: parsePhotoUpload,
    isLongRunning: true,
    status: 201,
    response: photoSchema,
    async handle(context, { user, request }) {
      const { id } = await createPhoto(context, user, request.file.buffer);
      return { id };
    },
  },
  {
    method: 'get',
    path: '/media/:id',
    summary: 'Get a photo as a JPEG',
    // Image views send no token. The random id, which only a photo's viewers receive, is the key.
    access: 'public',
    params: idParamsSchema,
    query: photoQuerySchema,
    handle: (context, { params, query }) => readPhotoFile(context, params.id, query.size),
    sendResult: (response, bytes) => response.set(PHOTO_HEADERS).send(bytes),
  },
];
