import { useQuery } from '@tanstack/react-query';
import WaitingPage from '../components/common/WaitingPage';
import { CallFailure } from '../services/http';

/** A browser downloads the other screens once Home is up. A phone already holds them. */
export const useLaterScreens = () =>
  useQuery({
    queryKey: ['screens'],
    queryFn: () =>
      import('./screens').then(
        ({ SCREENS }) => SCREENS,
        () => Promise.reject(new CallFailure()),
      ),
    networkMode: 'always',
    staleTime: 'static',
  });

const LaterScreen = (props) => {
  const query = useLaterScreens();
  const Screen = query.data?.[props.route.name];
  if (Screen) return <Screen {...props} />;
  return <WaitingPage query={query} />;
};

export default LaterScreen;
