const TO_THE_CUSTOMER = {
  damaged: 'It was damaged on the way',
  too_late: "We couldn't reach you in time",
  breakdown: 'A breakdown or the weather stopped the rider',
  not_there: 'Nobody was there to take it',
  wrong_address: "The rider couldn't find the address",
  refused: 'It was refused at the door',
};

/** Why a drop failed, as its customer is told. */
export const failReasonInWords = ({ failReason }) => TO_THE_CUSTOMER[failReason];
