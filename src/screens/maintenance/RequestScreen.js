import { useState } from 'react';
import { CATEGORIES, moveTo } from '../../../rules/maintenance';
import { ROLES } from '../../../rules/properties';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import QueryView, { isGone } from '../../components/common/QueryView';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import MoveSheet from '../../components/maintenance/MoveSheet';
import RepairTimeline from '../../components/maintenance/RepairTimeline';
import RequestTags from '../../components/maintenance/RequestTags';
import StandingNotice from '../../components/maintenance/StandingNotice';
import PhotoStrip from '../../components/media/PhotoStrip';
import PersonLine from '../../components/people/PersonLine';
import { useRequest } from '../../hooks/maintenance';
import { useSheet } from '../../hooks/sheet';
import { colors } from '../../theme';

const Summary = ({ request }) => {
  const otherSide = request.role === 'admin' ? 'tenant' : 'admin';
  return (
    <Card>
      <RequestTags request={request} />
      <Text selectable color={colors.ink}>
        {request.description}
      </Text>
      <PhotoStrip urls={request.photos} isPrivate />
      <PersonLine person={request[otherSide]} detail={`${ROLES[otherSide]} · ${request.address}`} />
    </Card>
  );
};

const RequestScreen = ({ route }) => {
  const { id } = route.params;
  const query = useRequest(id);
  const request = isGone(query) ? undefined : query.data;
  const moving = useSheet();
  const [nextStatus, setNextStatus] = useState();

  const begin = (status) => {
    setNextStatus(status);
    moving.open();
  };

  const buttons = request?.nextStatuses.length > 0 && (
    <Row wrap>
      {request.nextStatuses.map(moveTo).map(({ to, label, reopens }) => (
        <Button
          key={to}
          title={label}
          variant={reopens ? 'secondary' : 'primary'}
          grow
          onPress={() => begin(to)}
        />
      ))}
    </Row>
  );

  // A request that was drawn at once from a list has no timeline until its own reply arrives.
  const timelineQuery = { ...query, data: request?.timeline };

  return (
    <Screen title={`${CATEGORIES[request?.category] ?? 'Maintenance'} request`} footer={buttons}>
      <Scroller>
        <QueryView query={query}>
          {() => (
            <>
              <StandingNotice request={request} />
              <Summary request={request} />
              <Section title="Timeline">
                <QueryView query={timelineQuery}>
                  {() => (
                    <Card>
                      <RepairTimeline request={request} />
                    </Card>
                  )}
                </QueryView>
              </Section>
            </>
          )}
        </QueryView>
      </Scroller>
      <MoveSheet id={id} status={nextStatus} {...moving.props} />
    </Screen>
  );
};

export default RequestScreen;
