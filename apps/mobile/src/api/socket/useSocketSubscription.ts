import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services';
import { useSessionStore } from '@/session/store';

import { SocketClient, type SocketEvent, type Subscription } from './SocketClient';

let sharedClient: SocketClient | undefined;

/** A client for another token is replaced, and closes once its subscriptions have been removed. */
function getSharedClient(apiUrl: string, token: string | undefined): SocketClient {
  if (sharedClient?.apiUrl !== apiUrl || sharedClient.token !== token) {
    sharedClient = new SocketClient(apiUrl, token);
  }
  return sharedClient;
}

interface SubscriptionOptions extends Omit<Subscription, 'onDisconnected'> {
  enabled?: boolean;
}

/** Receives live events over the app's one socket, and returns whether the subscription is active. */
export function useSocketSubscription({
  questionId,
  enabled = true,
  onEvent,
  onSubscribed,
}: SubscriptionOptions): boolean {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const [isActive, setIsActive] = useState(false);
  const handleEvent = useEffectEvent((event: SocketEvent) => onEvent(event));
  const handleSubscribed = useEffectEvent(() => {
    setIsActive(true);
    onSubscribed();
  });

  useEffect(() => {
    if (!enabled) return;
    const client = getSharedClient(apiUrl, token);
    const subscription: Subscription = {
      questionId,
      onEvent: (event) => handleEvent(event),
      onSubscribed: () => handleSubscribed(),
      onDisconnected: () => setIsActive(false),
    };
    client.addSubscription(subscription);
    return () => {
      client.removeSubscription(subscription);
      setIsActive(false);
    };
  }, [apiUrl, token, questionId, enabled]);

  return isActive;
}
