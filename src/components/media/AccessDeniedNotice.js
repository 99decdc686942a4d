import { useParts } from '../../context/parts';
import Button from '../common/Button';
import Notice from '../common/Notice';

const SOURCES = { camera: 'camera', library: 'photos' };

const AccessDeniedNotice = ({ source }) => {
  const { openSettings } = useParts();
  if (!source) return null;
  return (
    <Notice
      tone="caution"
      title={`Pakka can't use your ${SOURCES[source]}`}
      message="We use only the pictures that you choose to add. Allow access in Settings, then try again."
    >
      {openSettings && (
        <Button title="Open Settings" variant="secondary" size="sm" onPress={openSettings} />
      )}
    </Notice>
  );
};

export default AccessDeniedNotice;
