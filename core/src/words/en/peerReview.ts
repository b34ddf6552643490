/** Refusals about questions, safety concerns and later checks. */
export const peerReview = {};
