import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '../../rules/time';
import { adsApi } from '../services/ads';

const NONE = [];

// Few people scroll past a list's first slots, so each start of the app puts another ad first.
const turn = Math.random();
const rotated = (ads) => {
  const first = Math.floor(turn * ads.length);
  return [...ads.slice(first), ...ads.slice(0, first)];
};

/** The ads to show, if they are `wanted`. While they load, or if they cannot, there are none. */
export const useAds = (wanted) => {
  const { data } = useQuery({
    queryKey: ['ads'],
    queryFn: adsApi.live,
    select: rotated,
    enabled: wanted,
    staleTime: 5 * MINUTE,
  });
  return (wanted && data) || NONE;
};
