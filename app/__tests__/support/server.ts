import { folderMailbox } from '../../../e2e/support/mailbox.ts';
import { createOrganization } from '../../../e2e/support/organization.ts';

export const site = {
  url: process.env.E2E_SERVER_URL!,
  mail: folderMailbox(process.env.E2E_DATA_DIR!),
};

/** An organization for one test, on the server that all tests share. */
export const newOrganization = (fields?: object) =>
  createOrganization(site, fields);
