import { createContext, useContext } from 'react';
import { useSheet } from '../../hooks/sheet';
import ReportSheet from '../flags/ReportSheet';

const OpenReport = createContext(null);

export const useOpenReport = () => useContext(OpenReport);

/** One report sheet for a whole chat. Inside a message's row, it would close as the row is recycled. */
const ThreadReporting = ({ threadId, children }) => {
  const report = useSheet();
  return (
    <OpenReport value={report.open}>
      {children}
      <ReportSheet targetType="thread" targetId={threadId} {...report.props} />
    </OpenReport>
  );
};

export default ThreadReporting;
