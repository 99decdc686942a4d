/** The amenities that the form offers, with their icons. */
export const AMENITY_ICONS = {
  Lift: 'elevator-passenger-outline',
  Parking: 'car-outline',
  'Power backup': 'flash-outline',
  Security: 'shield-account-outline',
  '24-hour water': 'water-outline',
  Balcony: 'balcony',
  Gym: 'dumbbell',
  'Piped gas': 'fire',
  'Wi-Fi': 'wifi',
  AC: 'snowflake',
  'Washing machine': 'washing-machine',
  Geyser: 'water-boiler',
};
