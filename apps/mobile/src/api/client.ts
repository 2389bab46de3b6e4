import { onlineManager } from '@tanstack/react-query';
import {
  type AxiosError,
  CanceledError,
  create,
  type InternalAxiosRequestConfig,
  isCancel,
} from 'axios';

import { getLanguage } from '@/i18n';
import type { AppServices } from '@/services';
import { endSession, updateSessionUser } from '@/session/lifecycle';
import { openSignIn } from '@/session/requireAccount';
import { getSession } from '@/session/store';

import { getProblem, isUnreachableError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

function isFromEndedSession(request: InternalAxiosRequestConfig | undefined): boolean {
  const authorization = request?.headers.Authorization;
  return Boolean(authorization) && authorization !== `Bearer ${getSession()?.token}`;
}

/** Points the generated client at the server and ties it to the session and the offline state. */
export function configureApiClient({ apiUrl, tokenStore }: AppServices): void {
  const instance = create();
  instance.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });
  instance.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      if (isFromEndedSession(response.config)) {
        throw new CanceledError('response belongs to an ended session');
      }
      return response;
    },
    async (error: AxiosError) => {
      if (!isCancel(error)) {
        onlineManager.setOnline(!isUnreachableError(error));
      }
      const session = getSession();
      if (session && error.config?.headers.Authorization && !isFromEndedSession(error.config)) {
        const code = getProblem(error)?.code;
        if (code === 'unauthenticated') {
          await endSession(tokenStore);
          openSignIn('expired');
        } else if (code === 'banned') {
          await updateSessionUser({ ...session.user, banned: true });
        }
      }
      throw error;
    },
  );
  client.setConfig({
    axios: instance,
    baseURL: `${apiUrl}/v1`,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getSession()?.token,
  });
}
