import { StyleSheet } from 'react-native';
import { MAX_COMPARED } from '../../../rules/saved';
import Notice from '../../components/common/Notice';
import QueryView, { isGone } from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import SideBySide from '../../components/saved/SideBySide';
import { listingHooks } from '../../hooks/listings';
import { space } from '../../theme';

const SideBySideScreen = ({ route }) => {
  const ids = [...new Set(route.params.ids.split(','))].slice(0, MAX_COMPARED);
  const queries = listingHooks.useSeveral(ids);
  const left = queries.filter((query) => !isGone(query));
  const unready = left.length === 0 ? queries[0] : left.find(({ data }) => !data);

  return (
    <Screen title="Compare">
      {unready ? (
        <Scroller>
          <QueryView query={unready} />
        </Scroller>
      ) : (
        <>
          {left.length < ids.length && (
            <Notice
              tone="neutral"
              message="A listing that you chose is no longer available."
              style={styles.notice}
            />
          )}
          <SideBySide listings={left.map(({ data }) => data)} />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { margin: space.gutter },
});

export default SideBySideScreen;
