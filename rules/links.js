/** Paths in the app that notifications and shared links point to. Its screens declare them too. */
export const links = {
  kyc: '/verification',
  profile: '/profile',
  deleteAccount: '/delete-account',
  listing: (id) => `/listing/${id}`,
  propertyCheck: (listingId) => `/listing/${listingId}/verify`,
  item: (id) => `/item/${id}`,
  thread: (id) => `/chat/${id}`,
  post: (id) => `/post/${id}`,
  areaSafety: (areaKey) => `/safety/${areaKey}`,
  myFraudReports: '/my-fraud-reports',
  property: (id) => `/property/${id}`,
  maintenance: '/repairs',
  maintenanceRequest: (id) => `/repair/${id}`,
};
