import { StyleSheet, View } from 'react-native';
import Screen from '../../components/common/Screen';
import Segments from '../../components/common/Segments';
import AdsPane from '../../components/desk/AdsPane';
import AuditPane from '../../components/desk/AuditPane';
import PeoplePane from '../../components/desk/PeoplePane';
import QueuePane from '../../components/desk/QueuePane';
import { useCaseWalk } from '../../hooks/desk';
import { useDeskColumns, useShowSection } from '../../hooks/deskControls';
import { space } from '../../theme';

const SECTIONS = { queue: 'Queue', people: 'People', audit: 'Audit log', ads: 'Ads' };
const PANES = { queue: QueuePane, people: PeoplePane, audit: AuditPane, ads: AdsPane };

const DeskScreen = ({ title, section: asked, personId }) => {
  const isWide = useDeskColumns() > 1;
  const show = useShowSection();
  // Held here, so that a look at a person or the log does not lose the open case.
  const walk = useCaseWalk();
  const section = Object.hasOwn(PANES, asked) ? asked : 'queue';
  const Pane = PANES[section];

  const sections = (
    <View style={isWide ? styles.inBar : styles.underBar}>
      <Segments options={SECTIONS} value={section} onChange={show} />
    </View>
  );

  return (
    <Screen title={title} actions={isWide && sections} wide>
      {!isWide && sections}
      <Pane personId={personId} walk={walk} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  inBar: { marginRight: 10, width: 440 },
  underBar: { paddingHorizontal: space.gutter, paddingTop: 8 },
});

export default DeskScreen;
