import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { create } from 'axios';
import { subMinutes } from 'date-fns/subMinutes';

import type { ApiServer } from '../server/fixtures';
import type { Fault } from './faults';
import type { OperationId } from './operation';

export interface OperationInfo {
  method: string;
  path: string;
  requestCount: number;
}

export interface StandInServer extends ApiServer {
  setFault(target: OperationId | 'all', fault: Fault): Promise<unknown>;
  clearFaults(): Promise<unknown>;
  dropSockets(): Promise<unknown>;
  /** Deletes all records, faults and request counts. */
  resetState(): Promise<unknown>;
  getOperation(operationId: OperationId): Promise<OperationInfo>;
}

/** Starts the stand-in server in a child process, because openapi-backend cannot load under Jest. */
export async function startStandInServer(host = '127.0.0.1', port = 0): Promise<StandInServer> {
  const child = fork(path.join(__dirname, 'main.ts'), [host, String(port)], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TSX_TSCONFIG_PATH: path.join(__dirname, '../tsconfig.json') },
  });
  const exited = once(child, 'exit');
  const listeningPort = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then(
      ([code]) => reject(new Error(`The stand-in server exited with code ${code}.`)),
      reject,
    );
  });
  const url = `http://127.0.0.1:${listeningPort}`;
  const control = create({ baseURL: `${url}/stand-in`, proxy: false });
  return {
    url,
    fixtures: {
      setUserAccess: (id, access) => control.patch(`/records/${id}`, access),
      backdatePost: (_table, id, hoursAgo) =>
        control.patch(`/records/${id}`, { createdAt: subMinutes(Date.now(), hoursAgo * 60) }),
      closeQuestion: (id) => control.patch(`/records/${id}`, { status: 'closed' }),
    },
    setFault: (target, fault) => control.put(`/faults/${target}`, fault),
    clearFaults: () => control.delete('/faults'),
    dropSockets: () => control.delete('/sockets'),
    resetState: () => control.post('/reset'),
    getOperation: async (operationId) => (await control.get(`/operations/${operationId}`)).data,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
