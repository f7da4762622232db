export const USUAL_LABELS = [
  { value: 'Office', label: 'Office', icon: 'briefcase' },
  { value: 'Home', label: 'Home', icon: 'home' },
];

export const OWN_LABEL = { value: '', label: 'Other', icon: 'location' };

export const labelChoiceOf = (label) =>
  USUAL_LABELS.find(({ value }) => value === label) ?? OWN_LABEL;
