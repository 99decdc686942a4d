import RentEstimatorScreen from './RentEstimatorScreen';

export const estimateScreens = [
  { name: 'RentEstimator', component: RentEstimatorScreen, path: 'rent-estimator' },
];
