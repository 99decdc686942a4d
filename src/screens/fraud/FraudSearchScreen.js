import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Segments from '../../components/common/Segments';
import MessageChecker from '../../components/fraud/MessageChecker';
import RegisterLookup from '../../components/fraud/RegisterLookup';
import { colors, space } from '../../theme';

const TOOLS = { person: 'Look someone up', message: 'Check a message' };

const FraudSearchScreen = ({ navigation, route: { params } }) => {
  const [typed, setTyped] = useState(String(params?.q ?? ''));
  const isChecking = params?.tool === 'message';

  return (
    <Screen
      title="Fraud search"
      actions={
        <IconButton
          icon="clipboard-text-clock-outline"
          label="My fraud reports"
          onPress={() => navigation.navigate('MyFraudReports')}
        />
      }
      footer={
        <Button
          title="Report fraudster"
          icon="account-alert-outline"
          variant="warning"
          onPress={() => navigation.navigate('NewFraudReport')}
        />
      }
    >
      <View style={styles.tools}>
        <Segments
          options={TOOLS}
          value={isChecking ? 'message' : 'person'}
          onChange={(tool) => navigation.setParams({ tool })}
        />
      </View>
      {!isChecking && <RegisterLookup typed={typed} onType={setTyped} />}
      {/* Hidden rather than removed, so that a pasted message outlives a look-up. */}
      <View style={isChecking ? styles.shown : styles.hidden}>
        <MessageChecker />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: { backgroundColor: colors.white, paddingHorizontal: space.gutter, paddingVertical: 10 },
  shown: { borderTopColor: colors.border, borderTopWidth: 1, flex: 1 },
  hidden: { display: 'none' },
});

export default FraudSearchScreen;
