export const SAFETY_NOTICE = {
  icon: 'shield-checkmark-outline',
  title: 'Safety comes first',
  message:
    'Obey all traffic rules and posted signs. Use Curbloop only when it is safe and legal: pull over first, or ask a passenger.',
};
