import { deleteIdentity, eraseRemainingListings } from '../services/accounts/deletion.js';

export const accountTasks = {
  deleteIdentity: (context, { userId }) => deleteIdentity(context, userId),
  eraseRemainingListings: (context, { hostId }) => eraseRemainingListings(context, hostId),
};
