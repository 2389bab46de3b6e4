import { Router } from 'express';
import type { Operation } from 'openapi-backend';
import { safeParse, summarize } from 'valibot';

import { contract } from './contract';
import { ALL_OPERATIONS, faults, faultSchema, requestCounts } from './faults';
import { insertStarterGuides } from './handlers/guides';
import { ProblemError } from './problem';
import { dropSockets } from './sockets';
import { store } from './store';

function getOperation(operationId: string): Operation {
  const operation = contract.router.getOperation(operationId);
  if (!operation) throw new ProblemError(404, 'not_found', `operationId ${operationId} not found`);
  return operation;
}

/** The routes under `/stand-in`, which dev/README.md lists. */
export const controlRouter = Router()
  .get('/operations/:operationId', ({ params: { operationId } }, response) => {
    const { method, path } = getOperation(operationId);
    response.json({ method, path, requestCount: requestCounts.get(operationId) ?? 0 });
  })
  .put('/faults/:target', ({ params: { target }, body }, response) => {
    if (target !== ALL_OPERATIONS) getOperation(target);
    const fault = safeParse(faultSchema, body);
    if (!fault.success) throw new ProblemError(400, 'invalid_input', summarize(fault.issues));
    faults.set(target, fault.output);
    response.sendStatus(204);
  })
  .delete('/faults', (_, response) => {
    faults.clear();
    response.sendStatus(204);
  })
  .delete('/sockets', (_, response) => {
    dropSockets();
    response.sendStatus(204);
  })
  .patch('/records/:id', ({ params: { id }, body }, response) => {
    Object.assign(store.users.findById(id) ?? store.posts.getById(id), body);
    response.sendStatus(204);
  })
  .post('/reset', (_, response) => {
    faults.clear();
    requestCounts.clear();
    Object.values(store).forEach((collection) => collection.deleteAll());
    insertStarterGuides();
    response.sendStatus(204);
  });
