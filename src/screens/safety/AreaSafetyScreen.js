import { useState } from 'react';
import { areaLabel, isWholeCity } from '../../../rules/areas';
import AreaBox from '../../components/areas/AreaBox';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import PagedList from '../../components/common/PagedList';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Section from '../../components/common/Section';
import StateMessage from '../../components/common/StateMessage';
import { cellLabel } from '../../components/safety/looks';
import NeighbourGrid from '../../components/safety/NeighbourGrid';
import ReportBreakdown from '../../components/safety/ReportBreakdown';
import SafetyReportCard from '../../components/safety/SafetyReportCard';
import ScoreSummary from '../../components/safety/ScoreSummary';
import { useCurrentArea } from '../../hooks/areas';
import { isNoArea, useAreaScore, useRefreshSafety, useSafetyReports } from '../../hooks/safety';

const NO_REPORTS = {
  icon: 'shield-edit-outline',
  title: 'No reports here yet',
  message: 'Seen a dark lane, a rowdy corner or an incident? File the first report.',
};

const NO_SUCH_AREA = {
  icon: 'map-marker-question-outline',
  tone: 'neutral',
  title: 'This link names no area in India',
  message: 'Choose a locality above to see its score.',
};

const drawReport = (report) => <SafetyReportCard report={report} />;

const AreaSafetyScreen = ({ route, navigation }) => {
  const { areaKey } = route.params;
  const [picked, setPicked] = useState(null);
  const score = useAreaScore(areaKey);
  const reports = useSafetyReports(areaKey);
  const refresh = useRefreshSafety();
  const standing = score.data;

  // Several localities can share a cell. The one that the user asked for keeps its name.
  const asked = [picked, useCurrentArea()].find((area) => area?.areaKey === areaKey);
  const isCityCentre = asked && isWholeCity(asked);
  const areaBox = (
    <AreaBox
      value={asked && !isCityCentre ? areaLabel(asked) : standing && cellLabel(standing)}
      onChoose={(area) => {
        setPicked(area);
        navigation.setParams({ areaKey: area.areaKey });
      }}
    />
  );

  if (!standing) {
    return (
      <Screen title="Area safety">
        <Scroller>
          {areaBox}
          {isNoArea(score) ? (
            <StateMessage {...NO_SUCH_AREA} />
          ) : (
            <QueryView query={{ ...score, refetch: refresh }} />
          )}
        </Scroller>
      </Screen>
    );
  }

  const header = (
    <>
      {areaBox}
      {isCityCentre && (
        <Notice
          message={`This is only the centre of ${asked.name}. Choose a locality above to see its own score.`}
        />
      )}
      <ScoreSummary standing={standing} />
      {standing.reportCount > 0 && <ReportBreakdown standing={standing} />}
      <Section title="Around here">
        <NeighbourGrid
          standing={standing}
          onOpen={(key) => navigation.push('AreaSafety', { areaKey: key })}
        />
      </Section>
      <Section title="Latest reports" />
    </>
  );

  return (
    <Screen
      title="Area safety"
      footer={
        <Button
          title="File report"
          icon="shield-edit-outline"
          onPress={() => navigation.navigate('NewSafetyReport', { areaKey })}
        />
      }
    >
      <PagedList
        query={{ ...reports, refetch: refresh }}
        header={header}
        renderRow={drawReport}
        empty={NO_REPORTS}
      />
    </Screen>
  );
};

export default AreaSafetyScreen;
