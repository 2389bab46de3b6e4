import type { Server } from 'node:http';

import { parseJson, pipe, safeParse, string } from 'valibot';
import { type WebSocket, WebSocketServer } from 'ws';

import type { SocketReply } from '@/api/generated';
import { vSocketRequest } from '@/api/generated/valibot.gen';

import { applySchema, getSchema } from './contract';
import { applyFault } from './faults';
import type { ProblemError } from './problem';
import { findUserByToken, type Post, store } from './store';
import { buildView } from './views';

/** The question IDs and the user ID that each open socket receives events for. */
const channelsBySocket = new Map<WebSocket, Set<string | undefined>>();

function handleRequest(frame: string, channels: Set<string | undefined>): SocketReply {
  const request = safeParse(pipe(string(), parseJson(), vSocketRequest), frame);
  if (!request.success) return { type: 'error', code: 'invalid_request' };
  const { type, questionId, token } = request.output;
  switch (type) {
    case 'subscribe':
      channels.add(questionId);
      return { type: 'subscribed', questionId };
    case 'unsubscribe':
      channels.delete(questionId);
      return { type: 'unsubscribed', questionId };
    case 'authenticate': {
      const user = findUserByToken(token);
      if (!user) return { type: 'error', code: 'unauthenticated' };
      channels.add(user.id);
      return { type: 'authenticated' };
    }
    case 'ping':
      return { type: 'pong' };
  }
}

export function acceptSockets(server: Server): void {
  new WebSocketServer({
    server,
    path: '/v1/ws',
    verifyClient: (_, finishHandshake) =>
      void applyFault('openSocket').then(
        () => finishHandshake(true),
        (error: ProblemError) => finishHandshake(false, error.status),
      ),
  }).on('connection', (socket) => {
    const channels = new Set<string | undefined>();
    channelsBySocket.set(socket, channels);
    socket.on('message', (frame) =>
      socket.send(JSON.stringify(handleRequest(String(frame), channels))),
    );
    socket.on('error', console.error);
    socket.on('close', () => channelsBySocket.delete(socket));
  });
}

export function dropSockets(): void {
  for (const socket of channelsBySocket.keys()) socket.terminate();
}

export function publishEvent(channel: string, schemaName: string, event: object): void {
  const frame = JSON.stringify(applySchema(event, getSchema(schemaName)));
  for (const [socket, channels] of channelsBySocket) {
    if (channels.has(channel)) socket.send(frame);
  }
}

/** Sends the events for a change to a question or an answer. Other post types have none. */
export function publishChange(post: Post, change: 'created' | 'updated' = 'updated'): void {
  const isRemoved = post.hiddenReason !== undefined || !store.posts.findById(post.id);
  const view = { ...buildView(post), ...(isRemoved && { status: 'hidden' }) };
  const parent = store.posts.findById(post.parentId);
  if (post.type === 'question') {
    const event = { type: 'question.updated', question: view };
    publishEvent(post.id, isRemoved ? 'QuestionRemovalEvent' : 'QuestionEvent', event);
  } else if (post.type === 'answer' && parent) {
    const event = { type: `answer.${change}`, answer: view };
    publishEvent(parent.id, isRemoved ? 'AnswerRemovalEvent' : 'AnswerEvent', event);
    publishChange(parent);
  }
}
