import * as Location from 'expo-location';
import { blurPosition } from '../../rules/geo';
import { MINUTE, SECOND } from '../../rules/time';

const PATIENCE_MS = 10 * SECOND;

const currentPosition = () =>
  new Promise((resolve) => {
    // The library has no timeout of its own, and indoors a fix may never come.
    const timer = setTimeout(resolve, PATIENCE_MS, null);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });

/** Roughly where the device is. Throws a sentence for the user if that cannot be had. */
export const locateDevice = async () => {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error('Location is off for Pakka. Type your area instead.');

  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE })) ??
    (await currentPosition());
  if (!position) throw new Error("We couldn't find your location. Type your area instead.");
  return blurPosition({ lat: position.coords.latitude, lon: position.coords.longitude });
};
