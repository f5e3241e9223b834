export const parkingErrorMessages = {
  outcome_exists: "You've already answered for this spot.",
  outcome_limit_reached: "You've reached today's limit for updating reported spots.",
  report_not_empty: "This report isn't for an empty spot.",
  too_far_from_report: "You're too far from this spot to update it.",
};
