import AgreementScreen from './AgreementScreen';
import AgreementsScreen from './AgreementsScreen';
import NewAgreementScreen from './NewAgreementScreen';

export const agreementScreens = [
  { name: 'Agreements', component: AgreementsScreen, path: 'my-agreements' },
  { name: 'NewAgreement', component: NewAgreementScreen, path: 'new-agreement' },
  { name: 'Agreement', component: AgreementScreen, path: 'agreement/:id' },
];
