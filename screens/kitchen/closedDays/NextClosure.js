import { relativeDate } from '#domain/wording';
import EmblemBanner from '../../../components/EmblemBanner';

export default function NextClosure({ closure, today }) {
  return closure ? (
    <EmblemBanner
      tone="warning"
      icon="moon"
      label="Next closure"
      value={relativeDate(closure.date, today)}
      detail={closure.reason}
    />
  ) : (
    <EmblemBanner
      tone="good"
      icon="sunny"
      label="No closures planned"
      value="Open Mon to Sat"
      detail="Close festivals early, and nobody books them."
    />
  );
}
