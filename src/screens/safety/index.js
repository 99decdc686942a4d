import AreaSafetyScreen from './AreaSafetyScreen';
import NewSafetyReportScreen from './NewSafetyReportScreen';

export const safetyScreens = [
  { name: 'AreaSafety', component: AreaSafetyScreen, path: 'safety/:areaKey' },
  { name: 'NewSafetyReport', component: NewSafetyReportScreen, path: 'new-safety-report' },
];
