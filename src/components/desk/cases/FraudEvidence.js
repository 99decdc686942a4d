import { Fragment } from 'react';
import { REPORT_STATUSES } from '../../../../rules/fraud';
import { formatPhone } from '../../../../rules/phone';
import { useShowSection } from '../../../hooks/deskControls';
import { formatDate } from '../../../utils/format';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Notice from '../../common/Notice';
import Section from '../../common/Section';
import Text from '../../common/Text';
import Documents, { numbered } from './Documents';
import FactTable from './FactTable';

const Report = ({ report }) => (
  <Card>
    <FactTable
      facts={{
        Name: report.name,
        Phone: report.phone && formatPhone(report.phone),
        'UPI ID': report.upiId,
      }}
    />
    <Text>{report.description}</Text>
    {report.publicSummary && <FactTable facts={{ 'Public summary': report.publicSummary }} />}
    <Text variant="meta">
      {REPORT_STATUSES[report.status]} · from {report.reporter?.firstName ?? 'a deleted user'} on{' '}
      {formatDate(report.createdAt)}
    </Text>
  </Card>
);

const Dispute = ({ dispute: { reason, isOwnNumber, evidence } }) => (
  <Section title="What they say">
    <Card>
      <Text>{reason}</Text>
      <Text variant="meta">
        {isOwnNumber
          ? 'They are signed in with the number that the entry names.'
          : 'The entry does not name their own number.'}
      </Text>
    </Card>
    <Documents urls={numbered('Their evidence', evidence)} />
  </Section>
);

const FraudEvidence = ({ details: { dispute, reports, related, lacking, namedUserIds } }) => {
  const show = useShowSection();
  return (
    <>
      {lacking && (
        <Notice tone="caution" title="This cannot be confirmed" message={`It lacks ${lacking}.`} />
      )}
      {dispute && <Dispute dispute={dispute} />}
      <Section title={dispute ? 'What the entry rests on' : 'The report'}>
        {reports.map((report) => (
          <Fragment key={report.id}>
            <Report report={report} />
            <Documents urls={numbered('Evidence', report.evidence)} />
          </Fragment>
        ))}
      </Section>
      {!dispute &&
        namedUserIds.map((id) => (
          <Notice key={id} icon="account-search-outline" title="This number has a Pakka account">
            <Button
              title="See the account"
              variant="secondary"
              size="sm"
              onPress={() => show('people', id)}
            />
          </Notice>
        ))}
      {related.length > 0 && (
        <Section title="Other reports on the same phone or UPI ID">
          {related.map((report) => (
            <Report key={report.id} report={report} />
          ))}
        </Section>
      )}
    </>
  );
};

export default FraudEvidence;
