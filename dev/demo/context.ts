import type { ApiServer } from '../server/fixtures';
import type { DemoAccounts } from './accounts';

export interface DemoContext<Server extends ApiServer = ApiServer> {
  server: Server;
  accounts: DemoAccounts;
}
