import { deletePhotoIfUnattached } from '../services/photos/photos.js';

export const listingTasks = {
  deletePhotoIfUnattached: (context, { photoId }) => deletePhotoIfUnattached(context, photoId),
};
