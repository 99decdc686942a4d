import { useWatch } from 'react-hook-form';
import { lackingToConfirm, reportInput } from '../../../rules/fraud';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import DraftNotice from '../../components/form/DraftNotice';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import EvidenceField from '../../components/fraud/EvidenceField';
import VictimHelp from '../../components/fraud/VictimHelp';
import { useServerForm } from '../../hooks/forms';
import { useReportFraud } from '../../hooks/fraud';
import { toast } from '../../utils/toast';

const BLANK = { phone: '', upiId: '', name: '', description: '', evidence: [] };

const WhatIsLacking = ({ form }) => {
  const report = useWatch({ control: form.control });
  const lacking = report.description ? lackingToConfirm(report) : null;
  return (
    lacking && (
      <Notice
        tone="caution"
        message={`Add ${lacking} if you can. Without that, a moderator cannot confirm this report.`}
      />
    )
  );
};

const NewFraudReportScreen = ({ navigation }) => {
  const form = useServerForm({
    schema: reportInput,
    defaultValues: BLANK,
    draftKey: 'fraud-report',
    send: useReportFraud(),
    onDone: () => {
      toast.done('Report sent for review');
      navigation.popTo('MyFraudReports');
    },
  });

  return (
    <Screen title="Report fraudster">
      <Scroller>
        <VictimHelp />
        <DraftNotice form={form} />
        <Section title="Who was it?" gap={16}>
          <TextField
            form={form}
            name="phone"
            label="Their phone number"
            hint="Give what you know: a number, a UPI ID or a name."
            inputMode="tel"
            autoComplete="off"
          />
          <TextField
            form={form}
            name="upiId"
            label="Their UPI ID"
            hint="It is on the payment’s receipt, like name@okaxis."
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <TextField
            form={form}
            name="name"
            label="The name they gave"
            autoCapitalize="words"
            autoComplete="off"
          />
        </Section>
        <Section title="Your story" gap={16}>
          <TextField
            form={form}
            name="description"
            label="What happened"
            placeholder="What they promised, what they asked for, what you paid and when"
            multiline
          />
          <EvidenceField form={form} examples="Screenshots of the chat, the ad or the payment." />
        </Section>
        <WhatIsLacking form={form} />
        <Text variant="meta">
          Report only what happened to you: a false report can harm an innocent person. If it is
          confirmed, others see a moderator’s summary, never your name or your words.
        </Text>
        <SubmitButton form={form} title="Send report" />
      </Scroller>
    </Screen>
  );
};

export default NewFraudReportScreen;
