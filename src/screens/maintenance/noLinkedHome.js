/** The empty state for someone who is nobody's tenant yet. */
export const noLinkedHome = (navigation) => ({
  icon: 'home-outline',
  title: 'No home is linked to you',
  message:
    'Ask your landlord to invite your mobile number on Pakka. Accept it in your Profile, and you can send them repair requests.',
  action: {
    title: 'Go to Profile',
    variant: 'secondary',
    onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }),
  },
});
