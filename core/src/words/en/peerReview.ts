interface Limit {
  limit: number;
}

/** Refusals about questions, safety concerns and later checks. */
export const peerReview = {
  'not_found.question': 'This question was not found',
  'id_taken.question': 'Another question has this id',
  'own_idea.ask': 'Questions come from verifiers. Write a comment instead.',
  'forbidden.answer': 'Only the author and collaborators can answer',
  'already_settled.question': ({ name }: { name: string }) =>
    `${name} has answered this question already`,
  'too_many_questions.open': ({ limit }: Limit) =>
    `${limit} of your questions still wait for an answer. Add to them in a comment.`,
  'too_many_questions.total': ({ limit }: Limit) =>
    `You have asked ${limit} questions about this idea. Go on in its comments.`,

  'not_found.concern': 'This safety concern was not found',
  'id_taken.concern': 'Another safety concern has this id',
  'draft.concern': 'Submit this draft first',
  'forbidden.closeConcern':
    'Only the person who raised a safety concern, or a manager, can close it',
  'already_settled.concern': ({ name }: { name: string }) =>
    `${name} has closed this safety concern already`,
  'too_many_concerns.open': ({ limit }: Limit) =>
    `You have ${limit} open safety concerns on this idea. Add to them in a comment, and tell a manager in person.`,
  'too_many_requests.concerns': ({ limit }: Limit) =>
    `You have raised ${limit} safety concerns in 24 hours. Tell a manager about this one in person.`,
  'concern_open.copy':
    'This idea cannot be copied while a safety concern about it is open',

  'id_taken.check': 'Another check has this id',
  'own_idea.check': 'Someone who was not on this idea checks whether it held',
  check_not_due: ({ days }: { days: number }) =>
    `An idea is checked once it has been done for ${days} days`,
  already_checked: ({ days }: { days: number }) =>
    `You have checked this idea in the last ${days} days`,
  not_slipped: 'Nobody has found that this idea slipped',
};
