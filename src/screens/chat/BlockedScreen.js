import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import PersonLine from '../../components/people/PersonLine';
import { useBlockedPeople, useBlocking } from '../../hooks/blocks';
import { formatMonth } from '../../utils/format';

const BlockedScreen = () => {
  const query = useBlockedPeople();
  const { unblock, changingId } = useBlocking();

  return (
    <Screen title="Blocked people">
      <PagedList
        query={query}
        header={
          query.data?.length > 0 && (
            <Text>You can't message each other, and you don't see their listings or posts.</Text>
          )
        }
        renderRow={(person) => (
          <Card>
            <PersonLine person={person} detail={`Joined ${formatMonth(person.joinedMonth)}`}>
              <Button
                title="Unblock"
                aria-label={`Unblock ${person.firstName}`}
                variant="secondary"
                size="sm"
                loading={changingId === person.id}
                onPress={() => unblock(person)}
              />
            </PersonLine>
          </Card>
        )}
        empty={{
          icon: 'account-cancel-outline',
          title: 'You have blocked nobody',
          message:
            'If someone bothers you, open the menu at the top of your chat and choose Block.',
        }}
      />
    </Screen>
  );
};

export default BlockedScreen;
