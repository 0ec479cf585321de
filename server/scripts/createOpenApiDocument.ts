import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { ZodType } from 'zod';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../src/ApiError';
import * as schemas from '../src/schemas';

const COMMON_ERROR_CODES: ErrorCode[] = [
  'invalidRequest',
  'unauthorized',
  'rateLimited',
  'internalError',
  'unavailable',
];

function describeJson(description: string, schema: ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeBody(schema: ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeErrors(...routeErrorCodes: ErrorCode[]): RouteConfig['responses'] {
  const errorCodes = [...COMMON_ERROR_CODES, ...routeErrorCodes];
  const responses: RouteConfig['responses'] = {};
  for (const status of new Set(errorCodes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const description = errorCodes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(' or ');
    responses[status] = describeJson(description, schemas.errorResponseSchema);
  }
  return responses;
}

const routes: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can read its database',
    security: [],
    responses: {
      200: describeJson('Healthy', schemas.healthSchema),
      '5XX': describeJson('The database is unreachable or not migrated', schemas.errorResponseSchema),
    },
  },
  {
    method: 'get',
    path: '/profiles',
    operationId: 'listProfiles',
    summary: 'List the records that changed after `since`, tombstones included',
    request: { query: schemas.profileQuerySchema },
    responses: {
      200: describeJson('One page, oldest change first', schemas.profilePageSchema),
      ...describeErrors(),
    },
  },
  {
    method: 'put',
    path: '/profiles/{id}',
    operationId: 'putProfile',
    summary: 'Store a record unless the stored version wins',
    request: { params: schemas.idParametersSchema, body: describeBody(schemas.profileFieldsSchema) },
    responses: {
      200: describeJson('The winning record', schemas.profileSchema),
      ...describeErrors('timestampInFuture', 'profileLimitExceeded', 'bodyTooLarge'),
    },
  },
  {
    method: 'post',
    path: '/link-codes',
    operationId: 'createLinkCode',
    summary: "Create a single-use link code, replacing the caller's previous one",
    request: { body: describeBody(schemas.linkCodeRequestSchema) },
    responses: { 201: describeJson('The code', schemas.linkCodeSchema), ...describeErrors('bodyTooLarge') },
  },
  {
    method: 'post',
    path: '/link-codes/redeem',
    operationId: 'redeemLinkCode',
    summary: "Merge the caller's group into the group that created the code",
    request: { body: describeBody(schemas.redemptionRequestSchema) },
    responses: {
      200: describeJson('The devices of the merged group', schemas.deviceListSchema),
      ...describeErrors('linkCodeInvalid', 'alreadyLinked', 'profileLimitExceeded', 'bodyTooLarge'),
    },
  },
  {
    method: 'get',
    path: '/devices',
    operationId: 'listDevices',
    summary: "List the devices of the caller's group",
    responses: {
      200: describeJson('Empty when the caller has no group', schemas.deviceListSchema),
      ...describeErrors(),
    },
  },
  {
    method: 'delete',
    path: '/devices/{id}',
    operationId: 'unlinkDevice',
    summary: "Remove a device from the caller's group",
    request: { params: schemas.idParametersSchema },
    responses: { 204: { description: 'Unlinked' }, ...describeErrors('notFound') },
  },
  {
    method: 'delete',
    path: '/group',
    operationId: 'eraseGroup',
    summary: "Erase the profiles, devices and link codes of the caller's group",
    responses: { 204: { description: 'Erased, or the caller had no group' }, ...describeErrors() },
  },
];

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'installId', {
    type: 'http',
    scheme: 'bearer',
    description: 'The install ID: a version 4 UUID that the device generates.',
  });
  for (const route of routes) registry.registerPath(route);
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Trunkline sync API', version: '1.0.0' },
    security: [{ installId: [] }],
  });
}
