import { waitFor } from '@testing-library/react-native';

import { serverLog } from './server';

export function waitForMailedCode() {
  return waitFor(() => {
    const code = /mail to=.* body=.* (\d{8}) /.exec(serverLog.join('\n'))?.[1];
    if (!code) throw new Error('serverLog has no mailed code');
    return code;
  });
}
