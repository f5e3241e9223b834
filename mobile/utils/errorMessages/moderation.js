import { MAX_FLAGS_PER_DAY } from '@curbloop/domain/moderation/flags.js';

export const moderationErrorMessages = {
  flag_limit_reached: `You've sent ${MAX_FLAGS_PER_DAY} flags today. You can send more tomorrow.`,
  own_content: "This is your own, so you can't flag or block it.",
};
