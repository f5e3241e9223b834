import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen.js';
import { FlagScreen } from '../../screens/moderation/FlagScreen.js';

export const moderationScreens = [
  { name: 'Flag', component: FlagScreen, options: { title: 'Flag a problem' } },
  { name: 'DeleteAccount', component: DeleteAccountScreen, options: { title: 'Delete account' } },
];
