import { createDeviceStore } from './device';

export const useChosenArea = createDeviceStore('area', { area: null, recent: [] });

const RECENT_KEPT = 5;

export const rememberArea = (area) =>
  useChosenArea.setState(({ recent }) => ({
    recent: [area, ...recent.filter(({ geohash }) => geohash !== area.geohash)].slice(
      0,
      RECENT_KEPT,
    ),
  }));

export const chooseArea = (area) => useChosenArea.setState({ area });
