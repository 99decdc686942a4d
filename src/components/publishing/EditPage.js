import { useMe } from '../../hooks/accounts';
import QueryView from '../common/QueryView';
import Screen from '../common/Screen';
import Scroller from '../common/Scroller';
import StateMessage from '../common/StateMessage';

/** Draws `children(record)`, the form of a listing or an item, for its owner alone. */
const EditPage = ({ view, id, children }) => {
  const me = useMe();
  const { noun } = view.hooks.lifecycle;

  return (
    <Screen title={`Edit ${noun}`}>
      <Scroller>
        <QueryView query={view.hooks.useOne(id)}>
          {(record) =>
            record.owner.id === me.id ? (
              children(record)
            ) : (
              <StateMessage
                icon="lock-outline"
                tone="neutral"
                title={`This ${noun} is not yours`}
                message="Only the person who posted it can edit it."
              />
            )
          }
        </QueryView>
      </Scroller>
    </Screen>
  );
};

export default EditPage;
