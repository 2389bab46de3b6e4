/** The stand-in server's process: `main.ts HOST PORT`. It sends its port to its parent. */
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import multer from 'multer';

import { loadContract } from './contract';
import { controlRouter } from './control';
import { dispatchRequest } from './dispatch';
import { ALL_OPERATIONS, applyFault } from './faults';
import { insertStarterGuides } from './handlers/guides';
import { ProblemError } from './problem';
import { acceptSockets } from './sockets';

const sendProblem: ErrorRequestHandler = (error, _request, response, _next) => {
  const problem =
    error instanceof ProblemError
      ? error
      : new ProblemError(error.status ?? 500, 'internal', String(error));
  if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
  response.status(problem.status).type('application/problem+json').json(problem);
};

const application = express()
  .use(cors({ exposedHeaders: ['Retry-After'] }), express.json({ limit: '1mb' }))
  .get('/readyz', async (_, response) => {
    await applyFault(ALL_OPERATIONS);
    response.sendStatus(200);
  })
  .use('/stand-in', controlRouter)
  .use(multer().single('file'), dispatchRequest)
  .use(sendProblem);

async function runServer(host: string, port: number): Promise<void> {
  await loadContract();
  insertStarterGuides();
  const server = application.listen(port, host, (error) => {
    if (error) throw error;
    process.send?.((server.address() as AddressInfo).port);
  });
  acceptSockets(server);
}

process.on('disconnect', () => process.exit());
const [host = '127.0.0.1', port = '0'] = process.argv.slice(2);
void runServer(host, Number(port));
