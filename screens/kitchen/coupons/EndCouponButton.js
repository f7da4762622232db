import Button from '../../../components/Button';
import { useConfirm } from '../../../context/OverlayContext';
import { useEndCoupon } from '../../../hooks/useCoupons';

export default function EndCouponButton({ code, onDone }) {
  const confirm = useConfirm();
  const end = useEndCoupon();

  async function askAndEnd() {
    const agreed = await confirm({
      title: `End ${code} now?`,
      message: 'Anyone already paying keeps the discount. A new last day brings it back.',
      yes: 'End coupon',
      icon: 'pricetag',
      danger: true,
    });
    if (agreed) end.run(code, { onDone });
  }

  return (
    <Button
      needsConnection
      kind="danger"
      label="End it now"
      busy={end.pending}
      onPress={askAndEnd}
    />
  );
}
