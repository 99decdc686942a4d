import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import DeleteButton from '../../components/privacy/DeleteButton';
import DeletionTerms from '../../components/privacy/DeletionTerms';
import { useDataDownload } from '../../hooks/privacy';

const DeletionScreen = () => {
  const download = useDataDownload();

  return (
    <Screen title="Delete my account" subtitle="This cannot be undone" footer={<DeleteButton />}>
      <Scroller>
        <DeletionTerms />
        <Button
          title="Download my data first"
          icon="download-outline"
          variant="secondary"
          loading={download.isPending}
          onPress={() => download.mutate()}
        />
      </Scroller>
    </Screen>
  );
};

export default DeletionScreen;
