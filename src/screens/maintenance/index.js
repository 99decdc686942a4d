import MaintenanceScreen from './MaintenanceScreen';
import NewRequestScreen from './NewRequestScreen';
import RequestScreen from './RequestScreen';

export const maintenanceScreens = [
  { name: 'Maintenance', component: MaintenanceScreen, path: 'repairs' },
  { name: 'NewMaintenanceRequest', component: NewRequestScreen, path: 'new-repair' },
  { name: 'MaintenanceRequest', component: RequestScreen, path: 'repair/:id' },
];
