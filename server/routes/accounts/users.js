import { updateUserSchema, userSchema } from '@curbloop/domain/accounts.js';
import { serializeUser } from '../../serializers/users.js';
import { updateProfile } from '../../services/accounts/users.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
    handle: (context, { user }) => serializeUser(user),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Change the display name, or finish the tutorial',
    access: 'user',
    body: updateUserSchema,
    response: userSchema,
    async handle(context, { user, body }) {
      return serializeUser(await updateProfile(context, user, body));
    },
  },
];
