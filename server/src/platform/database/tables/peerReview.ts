export interface PeerReviewTables {}
