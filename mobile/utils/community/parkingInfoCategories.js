export const CATEGORY_ICONS = {
  sign: 'trail-sign-outline',
  entrance: 'enter-outline',
  curb_rule: 'alert-circle-outline',
  hidden_lot: 'eye-outline',
};

export const CATEGORY_PROMPTS = {
  sign: 'What does the sign say? Include hours, time limits and permits.',
  entrance: 'Where is the way in? Mention height limits or one-way streets.',
  curb_rule: 'What applies at this curb, and when?',
  hidden_lot: 'How do drivers find it, and what does it cost?',
};
