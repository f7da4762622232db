import Notice from './Notice';
import SwitchRow from './SwitchRow';

/** What `useDeliveryPreview` has against a delivery, and its offer to find the missing credits. */
export default function PreviewWarnings({ outcome }) {
  const { refusal, report, offer, whenShort, answerOffer } = outcome;
  const warning = refusal ? refusal.message : report.warnings.join(' ');
  if (!warning) return null;
  return (
    <Notice tone="warning" message={warning}>
      {offer && (
        <SwitchRow
          title={offer.question}
          detail={offer.effect}
          value={whenShort === 'take'}
          onChange={answerOffer}
        />
      )}
    </Notice>
  );
}
