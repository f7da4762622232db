import { isDate } from '#domain/calendar';
import { shortDate } from '#domain/wording';
import FileButtons from '../../../components/FileButtons';
import Loaded from '../../../components/Loaded';
import PdfPages, { BLANK_PAGE } from '../../../components/PdfPages';
import Screen from '../../../components/Screen';
import ScreenFrame from '../../../components/ScreenFrame';
import { usePrepSheet } from '../../../hooks/usePrep';

const TITLE = 'Prep sheet and labels';

export default function PrepSheetScreen({ route }) {
  const { date, slotId } = route.params;
  const sheet = usePrepSheet({ date, slotId });
  const file = sheet.data;
  // The PDF scrolls by itself.
  const Page = file ? ScreenFrame : Screen;
  return (
    <Page
      title={TITLE}
      subtitle={isDate(date) && `${shortDate(date)} · print at actual size`}
      footer={<FileButtons disabled={!file} getFile={() => file} />}
    >
      <Loaded queries={[sheet]} skeleton={BLANK_PAGE}>
        {({ base64 }) => <PdfPages base64={base64} label={TITLE} />}
      </Loaded>
    </Page>
  );
}
