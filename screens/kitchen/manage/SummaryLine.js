import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import { TYPE } from '../../../utils/theme';

export default function SummaryLine({ summary, type = 'small', color = 'soft' }) {
  if (!summary) return <Skeleton width={96} height={TYPE[type].lineHeight} />;
  return (
    <Text
      type={summary.urgent ? 'smallStrong' : type}
      color={summary.urgent ? 'warning' : color}
      maxFontSizeMultiplier={type === 'display' ? 1.4 : 2}
    >
      {summary.line}
    </Text>
  );
}
