import { useState } from 'react';
import WelcomePage from '../../components/accounts/WelcomePage';
import Button from '../../components/common/Button';
import Stack from '../../components/common/Stack';
import DeleteButton from '../../components/privacy/DeleteButton';
import DeletionTerms from '../../components/privacy/DeletionTerms';
import { useParts } from '../../context/parts';
import { useCameToDelete } from '../../hooks/privacy';

/** Gives a `screen` that stands outside the navigator an `onDelete`, which leads to deletion. */
const WithDeletion = ({ screen: Screen }) => {
  const { addressBar } = useParts();
  const [isDeleting, setIsDeleting] = useState(useCameToDelete());
  if (!isDeleting) return <Screen onDelete={() => setIsDeleting(true)} />;

  const keep = () => {
    addressBar?.clear();
    setIsDeleting(false);
  };

  return (
    <WelcomePage title="Delete my account" lead="This cannot be undone.">
      <DeletionTerms />
      <Stack gap={8}>
        <DeleteButton />
        <Button title="Keep my account" variant="secondary" onPress={keep} />
      </Stack>
    </WelcomePage>
  );
};

export default WithDeletion;
