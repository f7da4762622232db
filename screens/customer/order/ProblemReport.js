import { useState } from 'react';
import { canReport, lastDayToReport } from '#domain/support/feedback';
import { shortDate } from '#domain/wording';
import Card from '../../../components/Card';
import IconLine from '../../../components/IconLine';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import ReportBadge from '../../../components/ReportBadge';
import ReportThread from '../../../components/ReportThread';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useReportOn } from '../../../hooks/useReports';
import ReportSheet from './ReportSheet';

/** The customer's report with its answer, or the way to make one while there is time. */
export default function ProblemReport({ delivery }) {
  const report = useReportOn(delivery.id).data;
  const now = useNow();
  const [writing, setWriting] = useState(false);

  return (
    <>
      {report && (
        <Card>
          <Row justify="space-between" wrap>
            <Text type="heading" role="heading" aria-level={2}>
              Your report
            </Text>
            <ReportBadge status={report.status} />
          </Row>
          <ReportThread report={report} />
          {report.status === 'open' && (
            <IconLine
              icon="time-outline"
              color="soft"
              text="The kitchen's answer will appear here."
            />
          )}
        </Card>
      )}
      {!report && canReport(delivery, now) && (
        <ListCard>
          <ListRow
            icon="chatbubble-ellipses-outline"
            tone="warning"
            title="Report a problem"
            detail={`Tell us by ${shortDate(lastDayToReport(delivery))}`}
            onPress={() => setWriting(true)}
          />
        </ListCard>
      )}
      {writing && <ReportSheet delivery={delivery} onClose={() => setWriting(false)} />}
    </>
  );
}
