/** Refusals about boards and wall links. */
export const boards = {
  'forbidden.leadHuddle':
    'Only the people in a team, managers and admins can lead its huddle',
  'id_taken.huddle': 'Another huddle has this id',
  'id_taken.wallLink': 'Another wall link has this id',
  'not_found.wallLink': 'This wall link was not found',
  'removed.wallLink': 'This wall link has been revoked',
  'unauthenticated.wallLink': 'This wall link does not work any more',
  too_many_wall_links: ({ limit }: { limit: number }) =>
    `A team has at most ${limit} wall links. Revoke one first.`,
};
