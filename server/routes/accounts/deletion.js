import { deletionImpactSchema } from '@curbloop/domain/accountDeletion.js';
import { deleteAccount, getDeletionImpact } from '../../services/accounts/deletion.js';

export const accountDeletionRoutes = [
  {
    method: 'get',
    path: '/me/deletion-impact',
    summary: 'List what deleting the account would cancel and erase',
    access: 'user',
    response: deletionImpactSchema,
    handle: (context, { user }) => getDeletionImpact(context, user),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    allowsSuspended: true,
    status: 204,
    handle: (context, { user }) => deleteAccount(context, user.id),
  },
];
