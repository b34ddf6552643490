export interface MediaTables {
  media: {
    orgId: string;
    id: string;
    ideaId: string;
    uploadedBy: string;
    createdAt: string;
  };
}
