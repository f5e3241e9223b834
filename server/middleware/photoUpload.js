import { ApiError, ValidationError } from '@curbloop/domain/errors.js';
import { MAX_UPLOAD_BYTES } from '@curbloop/domain/photos.js';
import multer from 'multer';

const parseMultipart = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single('photo');

function toApiError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      413,
      'payload_too_large',
      `photo: must be at most ${MAX_UPLOAD_BYTES} bytes`,
    );
  }
  return new ValidationError(`photo: must be the one file of a multipart body; ${error.message}`);
}

/** Reads the multipart field `photo` into `request.file.buffer`. */
export function parsePhotoUpload(request, response, next) {
  parseMultipart(request, response, (error) => {
    if (error) return next(toApiError(error));
    if (request.file) return next();
    next(new ValidationError('photo: must be a file in a multipart body; received no file'));
  });
}
