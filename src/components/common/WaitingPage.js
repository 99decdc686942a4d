import Page from './Page';
import QueryView from './QueryView';
import Scroller from './Scroller';

/** A whole page for a query that has no data yet: loading, offline, or failed with Retry. */
const WaitingPage = ({ query }) => (
  <Page>
    <Scroller>
      <QueryView query={query} />
    </Scroller>
  </Page>
);

export default WaitingPage;
