import OpenAgreement from '../../components/agreements/OpenAgreement';
import QueryView, { isGone } from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import StateMessage from '../../components/common/StateMessage';
import { useAgreement } from '../../hooks/agreements';
import { NEW_DRAFT, useUnsaved } from '../../stores/agreements';

const AgreementScreen = ({ route, navigation }) => {
  const { id } = route.params;
  const query = useAgreement(id);
  const unsaved = useUnsaved(id);
  const isAbsent = id === NEW_DRAFT || isGone(query);
  const agreement = unsaved ?? (isAbsent ? undefined : query.data);
  if (agreement)
    return <OpenAgreement id={id} agreement={agreement} isUnsaved={Boolean(unsaved)} />;

  return (
    <Screen title="Agreement">
      <Scroller>
        {isAbsent ? (
          <StateMessage
            icon="file-hidden"
            tone="neutral"
            title="This agreement is not here"
            message="It may have been deleted, or be someone else's."
            action={{ title: 'See my agreements', onPress: () => navigation.popTo('Agreements') }}
          />
        ) : (
          <QueryView query={query} />
        )}
      </Scroller>
    </Screen>
  );
};

export default AgreementScreen;
