import { badgeCovers } from '../../../rules/kyc';
import { useMe } from '../../hooks/accounts';
import Section from '../common/Section';
import OwnRow from './OwnRow';

/** Drafts that were waiting for the verification that the user now has. */
const WaitingDrafts = ({ view }) => {
  const { badge } = useMe();
  const { lifecycle } = view.hooks;
  const { data = [] } = view.hooks.useMine();
  const ready = data.filter(
    (record) => record.status === 'draft' && badgeCovers(badge, lifecycle.badgeNeeded(record)),
  );

  return (
    ready.length > 0 && (
      <Section
        title={
          ready.length === 1
            ? `Your ${lifecycle.noun} is ready`
            : `Your ${lifecycle.noun}s are ready`
        }
      >
        {ready.map((record) => (
          <OwnRow key={record.id} view={view} record={record} />
        ))}
      </Section>
    )
  );
};

export default WaitingDrafts;
