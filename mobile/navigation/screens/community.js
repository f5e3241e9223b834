import { SettingsScreen } from '../../screens/profile/SettingsScreen.js';

export const communityScreens = [
  { name: 'Settings', component: SettingsScreen, options: { title: 'Settings' } },
];
