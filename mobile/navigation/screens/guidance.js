import { GuidanceScreen } from '../../screens/guidance/GuidanceScreen.js';

export const guidanceScreens = [
  {
    name: 'Guidance',
    component: GuidanceScreen,
    options: ({ route }) => ({ title: route.params.title }),
  },
];
