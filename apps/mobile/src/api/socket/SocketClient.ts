import type { SocketMessage, SocketReply } from '../generated';
import { vSocketReply } from '../generated/valibot.gen';
import { ReconnectingSocket } from './ReconnectingSocket';

export type SocketEvent = Exclude<SocketMessage, SocketReply>;

export interface Subscription {
  /** The thread to follow. If absent, the subscription is to the signed-in user's own events. */
  questionId?: string;
  onEvent(event: SocketEvent): void;
  /** Called after each connection. Events from before the call are not replayed. */
  onSubscribed(): void;
  onDisconnected(): void;
}

function isReply(message: SocketMessage): message is SocketReply {
  return vSocketReply.entries.type.options.some((type) => type === message.type);
}

function getQuestionId(event: SocketEvent): string | undefined {
  if ('answer' in event) return event.answer.questionId;
  if ('question' in event) return event.question.id;
  return undefined;
}

/** Shares one socket between subscriptions. The socket exists only while there is a subscription. */
export class SocketClient {
  private readonly subscriptions = new Set<Subscription>();
  private socket: ReconnectingSocket | undefined;

  constructor(
    readonly apiUrl: string,
    readonly token: string | undefined,
  ) {}

  addSubscription(subscription: Subscription): void {
    this.subscriptions.add(subscription);
    this.socket ??= new ReconnectingSocket(`${this.apiUrl.replace(/^http/, 'ws')}/v1/ws`, {
      onOpen: () => this.joinAllChannels(),
      onMessage: (message) => this.dispatchMessage(message),
      onClose: () => this.subscriptions.forEach(({ onDisconnected }) => onDisconnected()),
    });
    this.joinChannel(subscription.questionId);
  }

  removeSubscription(subscription: Subscription): void {
    const { questionId } = subscription;
    this.subscriptions.delete(subscription);
    if (this.subscriptions.size === 0) {
      this.socket?.close();
      this.socket = undefined;
    } else if (questionId && this.findSubscriptions(questionId).length === 0) {
      this.socket?.sendRequest({ type: 'unsubscribe', questionId });
    }
  }

  private joinAllChannels(): void {
    const questionIds = [...this.subscriptions].map(({ questionId }) => questionId);
    // Authenticating first makes the server withhold blocked authors from every thread.
    new Set([undefined, ...questionIds]).forEach((questionId) => this.joinChannel(questionId));
  }

  private joinChannel(questionId: string | undefined): void {
    if (questionId) {
      this.socket?.sendRequest({ type: 'subscribe', questionId });
    } else if (this.token) {
      this.socket?.sendRequest({ type: 'authenticate', token: this.token });
    }
  }

  private dispatchMessage(message: SocketMessage): void {
    if (!isReply(message)) {
      this.findSubscriptions(getQuestionId(message)).forEach(({ onEvent }) => onEvent(message));
    } else if (message.type === 'subscribed' || message.type === 'authenticated') {
      this.findSubscriptions(message.questionId).forEach(({ onSubscribed }) => onSubscribed());
    }
  }

  private findSubscriptions(questionId: string | undefined): Subscription[] {
    return [...this.subscriptions].filter((subscription) => subscription.questionId === questionId);
  }
}
