/** Why a drop can fail: its `label` for staff, what the customer is `told`, and whether it is `ours`. */
export const FAIL_REASONS = {
  not_there: { label: 'Nobody there', told: 'Nobody was there to take it', ours: false },
  wrong_address: {
    label: 'Wrong address',
    told: "The rider couldn't find the address",
    ours: false,
  },
  refused: { label: 'Refused', told: 'It was refused at the door', ours: false },
  damaged: { label: 'Damaged', told: 'It was damaged on the way', ours: true },
  too_late: { label: 'Too late', told: "We couldn't reach you in time", ours: true },
  breakdown: {
    label: 'Breakdown or weather',
    told: 'A breakdown or the weather stopped the rider',
    ours: true,
  },
};

/** Why a drop failed, as its customer is told. */
export const failReasonInWords = ({ failReason }) => FAIL_REASONS[failReason]?.told;
