export interface CollaborationTables {
  comments: {
    orgId: string;
    id: string;
    ideaId: string;
    authorId: string;
    text: string;
    createdAt: string;
  };
}
