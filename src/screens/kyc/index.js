import KycScreen from './KycScreen';

export const kycScreens = [{ name: 'Kyc', component: KycScreen, path: 'verification' }];
