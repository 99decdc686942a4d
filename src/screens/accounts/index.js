import HabitsScreen from './HabitsScreen';
import MyDetailsScreen from './MyDetailsScreen';

export const accountScreens = [
  { name: 'EditProfile', component: MyDetailsScreen, path: 'profile/edit' },
  { name: 'Habits', component: HabitsScreen, path: 'profile/habits' },
];
