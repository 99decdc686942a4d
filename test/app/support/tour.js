/**
 * A row for each screen. `shows` is what it draws once loaded, `params(town)` fills in its link,
 * and each of `taps` is something to tap, such as the button of a sheet, and what that brings up.
 */
export const TOUR = {
  Home: { shows: /No water on Thursday/, taps: [['Choose your locality', 'Use my location']] },
  Search: {
    shows: /₹25,000/,
    taps: [
      ['Flatmates', /₹9,000/],
      ['Market', /Samsung/],
      ['Rentals', /₹25,000/],
      ['Filters', 'Show results'],
    ],
  },
  Post: { shows: 'Rent out a home' },
  Chats: { shows: /Come and see it/ },
  Profile: { shows: /Asha/ },
  EditProfile: { shows: 'Asha Rao' },
  Habits: { shows: 'Save' },
  Kyc: { shows: 'My name has changed' },
  Notifications: { shows: /is live/ },
  Blocked: { shows: /Bala/ },
  YourData: { shows: /Kavita Joshi/, taps: [['Privacy notice', 'Close']] },
  DeleteAccount: { shows: 'Download my data first' },

  Listing: {
    params: ({ flat }) => ({ id: flat.id }),
    shows: /Bright flat/,
    taps: [['Report this listing', 'Send report']],
  },
  NewListing: { shows: 'Add photo', taps: [['Add photo', 'Take a photo']] },
  EditListing: { params: ({ ownFlat }) => ({ id: ownFlat.id }), shows: /31,?000/ },
  MyListings: { shows: /₹31,000/ },
  PropertyCheck: { params: ({ ownFlat }) => ({ id: ownFlat.id }), shows: /as on the document/ },
  Saved: { shows: /₹25,000/ },
  SideBySide: {
    params: ({ flat, ownFlat }) => ({ ids: `${flat.id},${ownFlat.id}` }),
    shows: /₹31,000/,
  },
  MySearches: { shows: /We tell you once/ },
  SearchMatches: { params: ({ search }) => ({ id: search.id }), shows: /₹25,000/ },
  Item: { params: ({ fridge }) => ({ id: fridge.id }), shows: /Samsung/ },
  NewItem: { shows: 'Add photo' },
  EditItem: { params: ({ ownTable }) => ({ id: ownTable.id }), shows: 'Teak table' },
  MyItems: { shows: /Teak table/ },
  Thread: {
    params: ({ thread }) => ({ id: thread.id }),
    shows: /Come and see it/,
    taps: [
      ['Block or report', 'This chat'],
      ['Block', 'Cancel'],
      ['Cancel', /Come and see it/],
    ],
  },

  AreaSafety: { params: ({ areaKey }) => ({ areaKey }), shows: /A phone was snatched/ },
  NewSafetyReport: { params: ({ areaKey }) => ({ areaKey }), shows: 'Add photo' },
  Community: { shows: /No water on Thursday/ },
  NewPost: { shows: 'Your post' },
  CommunityPost: { params: ({ post }) => ({ id: post.id }), shows: 'Thanks for the warning.' },
  FraudSearch: { params: () => ({ q: '9800000001' }), shows: /Took a token advance/ },
  NewFraudReport: { shows: 'What happened' },
  MyFraudReports: { shows: /Took a token advance/ },
  FraudDispute: {
    params: ({ fraudReport }) => ({ entryId: fraudReport.id }),
    shows: 'Send dispute',
  },

  RentEstimator: { shows: /Kasba Peth/ },
  Agreements: { shows: /सीमा पाटील/ },
  NewAgreement: { shows: 'Generate' },
  Agreement: {
    params: ({ agreement }) => ({ id: agreement.id }),
    shows: 'All changes saved',
    taps: [['Share', 'Share as PDF']],
  },
  Properties: { shows: /Gulmohar/, taps: [['Add a property', 'Address']] },
  Property: {
    params: ({ ownProperty }) => ({ id: ownProperty.id }),
    shows: /Gulmohar/,
    taps: [['Invite a tenant', 'Send invite']],
  },
  Maintenance: { params: () => ({ role: 'tenant' }), shows: /kitchen tap/ },
  NewMaintenanceRequest: { shows: 'Send request' },
  MaintenanceRequest: { params: ({ repair }) => ({ id: repair.id }), shows: /kitchen tap/ },
};
