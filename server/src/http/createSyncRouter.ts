import { Router, type Request } from 'express';
import { ApiError } from '../ApiError';
import { computeSha256 } from '../computeSha256';
import type { Config } from '../config';
import type { Database } from '../database/connection';
import {
  idParametersSchema,
  installIdSchema,
  linkCodeRequestSchema,
  profileFieldsSchema,
  profileQuerySchema,
  redemptionRequestSchema,
} from '../schemas';
import { eraseGroup, listDevices, unlinkDevice } from '../sync/devices';
import { createLinkCode, redeemLinkCode } from '../sync/linkCodes';
import { listProfiles, putProfile } from '../sync/profiles';
import { createLinkAttemptLimiter } from './rateLimits';

/** Returns the hash of the bearer. With 122 random bits it needs neither a salt nor a slow hash. */
function authenticateRequest(request: Request): string {
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const { data: installId } = installIdSchema.safeParse(bearer);
  if (!installId)
    throw new ApiError('unauthorized', 'Authorization must be "Bearer <install ID>" with a version 4 UUID');
  return computeSha256(installId);
}

export function createSyncRouter(config: Config, database: Database): Router {
  const router = Router();
  const limitLinkAttempts = createLinkAttemptLimiter(database, config.LINK_ATTEMPT_LIMIT);

  router.get('/profiles', async (request, response) => {
    const installIdHash = authenticateRequest(request);
    const { since } = profileQuerySchema.parse(request.query);
    response.json(await listProfiles(database, installIdHash, new Date(since ?? 0)));
  });

  router.put('/profiles/:id', async (request, response) => {
    const installIdHash = authenticateRequest(request);
    const { id } = idParametersSchema.parse(request.params);
    const fields = profileFieldsSchema.parse(request.body);
    response.json(await putProfile(database, installIdHash, { id, ...fields }));
  });

  router.post('/link-codes', async (request, response) => {
    const installIdHash = authenticateRequest(request);
    const { deviceName } = linkCodeRequestSchema.parse(request.body);
    response.status(201).json(await createLinkCode(database, installIdHash, deviceName));
  });

  router.post('/link-codes/redeem', limitLinkAttempts, async (request, response) => {
    const installIdHash = authenticateRequest(request);
    const redemption = redemptionRequestSchema.parse(request.body);
    response.json(await redeemLinkCode(database, installIdHash, redemption));
  });

  router.get('/devices', async (request, response) => {
    response.json(await listDevices(database, authenticateRequest(request)));
  });

  router.delete('/devices/:id', async (request, response) => {
    const installIdHash = authenticateRequest(request);
    const { id } = idParametersSchema.parse(request.params);
    await unlinkDevice(database, installIdHash, id);
    response.status(204).end();
  });

  router.delete('/group', async (request, response) => {
    await eraseGroup(database, authenticateRequest(request));
    response.status(204).end();
  });

  return router;
}
