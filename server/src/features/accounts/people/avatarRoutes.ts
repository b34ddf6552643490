import multipart from '@fastify/multipart';
import { avatarSchema } from '@frontline/core';
import * as z from 'zod';
import type { Api } from '../../../platform/http/api.ts';
import { describeForm, receiveUpload } from '../../media/receiveUpload.ts';
import { replaceAvatar, setAvatar } from './avatar.ts';

const noFieldsSchema = z.object({});

export async function avatarRoutes(app: Api): Promise<void> {
  await app.register(multipart);

  app.put(
    '/me/avatar',
    {
      schema: {
        summary: 'Set my profile photo',
        ...describeForm(noFieldsSchema),
        response: { 200: avatarSchema },
      },
    },
    (request) =>
      receiveUpload(request, noFieldsSchema, (upload) =>
        setAvatar(request.scope, upload),
      ),
  );

  app.delete(
    '/me/avatar',
    {
      schema: {
        summary: 'Remove my profile photo',
        response: { 200: avatarSchema },
      },
    },
    ({ scope }) => replaceAvatar(scope, null),
  );
}
