import FraudDisputeScreen from './FraudDisputeScreen';
import FraudSearchScreen from './FraudSearchScreen';
import MyFraudReportsScreen from './MyFraudReportsScreen';
import NewFraudReportScreen from './NewFraudReportScreen';

export const fraudScreens = [
  { name: 'FraudSearch', component: FraudSearchScreen, path: 'fraud-search' },
  { name: 'NewFraudReport', component: NewFraudReportScreen, path: 'new-fraud-report' },
  { name: 'MyFraudReports', component: MyFraudReportsScreen, path: 'my-fraud-reports' },
  { name: 'FraudDispute', component: FraudDisputeScreen, path: 'dispute/:entryId' },
];
