// The daily caps on sign-in codes. They bound both the SMS bill and the odds of guessing a code.

export const textsToNumber = (numberId) => ({
  key: `texts to ${numberId}`,
  limit: 10,
  message: "That's too many codes for this number today. Try again tomorrow.",
  field: 'phone',
});

// A whole office can sit behind one address.
export const textsFromAddress = (ip) => ({
  key: `texts from ${ip}`,
  limit: 300,
  message: 'Too many codes were asked for from this network today. Try on mobile data.',
  field: 'phone',
});

export const textsInAll = {
  key: 'texts',
  limit: 5000,
  message: "We can't send any more codes today. Try again tomorrow.",
  field: 'phone',
};

export const wrongGuesses = (numberId, field) => ({
  key: `wrong codes for ${numberId}`,
  limit: 20,
  message: "That's too many wrong codes for this number today. Try again tomorrow.",
  field,
});
