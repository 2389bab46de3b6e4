import type { Request, Response } from 'express';
import type { Operation, Request as ContractRequest } from 'openapi-backend';

import { applySchema, contract, type Schema } from './contract';
import { applyFault } from './faults';
import { handlers } from './handlers';
import type { AccountRequest, OperationId, OperationRequest } from './operation';
import { ProblemError } from './problem';
import { findUserByToken, type StoredUser } from './store';

interface ResponseDefinition {
  content?: Record<string, { schema: Schema }>;
}

type ContractOperation = Operation & { operationId: OperationId; 'x-access': string };

function checkAccess(access: string, token?: string, viewer?: StoredUser): void {
  if (!viewer && (token || access !== 'public')) {
    throw new ProblemError(401, 'unauthenticated', 'a valid bearer token is required');
  }
  if (access === 'member' && viewer?.banned) {
    throw new ProblemError(403, 'banned', 'the account is banned');
  }
  if (access === 'moderator' && viewer?.role !== 'moderator') {
    throw new ProblemError(403, 'forbidden', 'role moderator is required');
  }
}

function parseRequest(
  request: Request,
  contractRequest: ContractRequest,
  operation: ContractOperation,
): OperationRequest {
  const token = request.get('Authorization')?.replace('Bearer ', '');
  const viewer = findUserByToken(token);
  checkAccess(operation['x-access'], token, viewer);
  const { errors, coerced } = contract.validator.validateRequest(contractRequest, operation);
  if (errors?.some(({ instancePath }) => instancePath === '/path/id')) {
    throw new ProblemError(404, 'not_found', 'the path parameter id is malformed');
  }
  if (errors) throw new ProblemError(400, 'invalid_input', JSON.stringify(errors));
  const { params, query } = contract.router.parseRequest(coerced ?? contractRequest, operation);
  return {
    id: Object.values(params)[0] as string,
    query,
    body: request.body,
    file: request.file?.buffer,
    idempotencyKey: request.get('Idempotency-Key'),
    token,
    viewer,
  };
}

/** A result that breaks the contract becomes a 500, so that no screen is built against it. */
function sendResult(response: Response, operation: ContractOperation, result: unknown): void {
  const [[status, definition] = []] = Object.entries(operation.responses ?? {});
  const [[contentType, media] = []] = Object.entries(
    (definition as ResponseDefinition).content ?? {},
  );
  response.status(Number(status));
  if (!contentType || !media) return void response.end();
  if (contentType !== 'application/json') return void response.type(contentType).send(result);
  const body = applySchema(result, media.schema);
  const { errors } = contract.validator.validateResponse(body, operation, Number(status));
  if (errors) throw new ProblemError(500, 'invalid_response', JSON.stringify(errors));
  response.json(body);
}

export async function dispatchRequest(request: Request, response: Response): Promise<void> {
  const { method, path, headers, query, body } = request;
  const contractRequest = { method, path, headers, query, body } as ContractRequest;
  const operation = contract.router.matchOperation(contractRequest) as
    ContractOperation | undefined;
  if (!operation) throw new ProblemError(404, 'not_found', `no operation for ${method} ${path}`);
  const handleOperation = handlers[operation.operationId];
  if (!handleOperation) {
    throw new ProblemError(501, 'not_implemented', `${operation.operationId} has no handler`);
  }
  await applyFault(operation.operationId);
  const operationRequest = parseRequest(request, contractRequest, operation);
  sendResult(response, operation, await handleOperation(operationRequest as AccountRequest<never>));
}
