import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen.js';
import { BlockedUsersScreen } from '../../screens/moderation/BlockedUsersScreen.js';
import { FlagScreen } from '../../screens/moderation/FlagScreen.js';

export const moderationScreens = [
  { name: 'Flag', component: FlagScreen, options: { title: 'Flag a problem' } },
  { name: 'BlockedUsers', component: BlockedUsersScreen, options: { title: 'Blocked users' } },
  { name: 'DeleteAccount', component: DeleteAccountScreen, options: { title: 'Delete account' } },
];
