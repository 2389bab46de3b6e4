import { buildServer } from '../../dev/server/process';

export default buildServer;
