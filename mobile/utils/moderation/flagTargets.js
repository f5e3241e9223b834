/** The words of the Flag screen for each `targetType`. Staff read the chosen reason as it is. */
export const FLAG_TARGETS = {
  report: {
    question: "What's wrong with this report?",
    author: 'the reporter',
    reasons: ["It isn't true", "Parking isn't allowed there", 'Spam'],
  },
  parking_info: {
    question: "What's wrong with this Parking Info?",
    author: 'the author',
    reasons: [
      'Wrong or out of date',
      'Offensive or abusive',
      "Shows someone's personal details",
      'Spam',
    ],
  },
  listing: {
    question: "What's wrong with this listing?",
    author: 'the host',
    reasons: [
      "It isn't the host's to rent",
      'Misleading photos or details',
      'Offensive or abusive',
      'Looks like a scam',
    ],
  },
  offer: {
    question: 'What went wrong?',
    author: 'this driver',
    reasons: [
      "The driver or spot wasn't there",
      'Asked for money',
      'Offensive or abusive',
      'Unsafe driving',
    ],
  },
};
