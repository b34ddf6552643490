export interface BoardTables {
  wall_links: {
    orgId: string;
    id: string;
    teamId: string;
    name: string | null;
    /** One for each time that it was asked for, since a lost reply's token cannot be given again. */
    tokenHashes: string[];
    createdBy: string;
    createdAt: string;
    /** The row stays, so that a late replay of the request cannot bring the link back. */
    revokedAt: string | null;
  };
  huddles: {
    orgId: string;
    id: string;
    teamId: string;
    leaderId: string;
    /** When its agenda was made. */
    asOf: string;
    finishedAt: string;
  };
}
