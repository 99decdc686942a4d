import { areaLabel, isWholeCity } from '../../../rules/areas';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import { cellLabel } from '../../components/safety/looks';
import SafetyReportForm from '../../components/safety/SafetyReportForm';
import { isNoArea, useAreaScore } from '../../hooks/safety';
import { useChosenArea } from '../../stores/area';

const FormForCell = ({ areaKey }) => {
  const score = useAreaScore(areaKey);
  if (isNoArea(score)) return <SafetyReportForm />;
  return (
    <QueryView query={score}>
      {(cell) => <SafetyReportForm areaKey={areaKey} areaName={cellLabel(cell)} />}
    </QueryView>
  );
};

// A whole city is not filled in, or its centre would be blamed for what happened anywhere in it.
const FormForOwnLocality = () => {
  const area = useChosenArea((state) => state.area);
  if (!area || isWholeCity(area)) return <SafetyReportForm />;
  return <SafetyReportForm areaKey={area.areaKey} areaName={areaLabel(area)} />;
};

const NewSafetyReportScreen = ({ route: { params } }) => (
  <Screen title="File a safety report">
    <Scroller>
      {params?.areaKey ? <FormForCell areaKey={params.areaKey} /> : <FormForOwnLocality />}
    </Scroller>
  </Screen>
);

export default NewSafetyReportScreen;
