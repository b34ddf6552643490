import {
  deviceCheckBodySchema,
  deviceCheckSchema,
  idParamsSchema,
  newSharedDeviceBodySchema,
  newSharedDeviceSchema,
  okSchema,
  pageSchema,
  sharedDeviceSchema,
} from '@frontline/core';
import { OK, type Api } from '../../../platform/http/api.ts';
import { enrolDevice, listDevices, revokeDevice } from './devices.ts';
import { requireDevice } from './deviceUse.ts';

export function deviceRoutes(app: Api): void {
  app.post(
    '/auth/device',
    {
      config: { access: 'public' },
      schema: {
        summary: "A shared device's name, while it is enrolled",
        body: deviceCheckBodySchema,
        response: { 200: deviceCheckSchema },
      },
    },
    async ({ body }) => {
      const device = await requireDevice(app.services, body.deviceToken);
      return { name: device.name, organizationName: device.organizationName };
    },
  );

  app.get(
    '/admin/shared-devices',
    {
      schema: {
        summary: 'The shared devices',
        response: { 200: pageSchema(sharedDeviceSchema) },
      },
    },
    async ({ scope }) => ({
      items: await listDevices(scope),
      nextCursor: null,
    }),
  );

  app.post(
    '/admin/shared-devices',
    {
      schema: {
        summary: 'Enrol a shared device. Its token is given only here',
        body: newSharedDeviceBodySchema,
        response: { 201: newSharedDeviceSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await enrolDevice(scope, body)),
  );

  app.delete(
    '/admin/shared-devices/:id',
    {
      schema: {
        summary: 'Revoke a shared device, and end its session',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, params }) => {
      await revokeDevice(scope, params.id);
      return OK;
    },
  );
}
