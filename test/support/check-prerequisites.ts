import { getChromiumOptions } from '../../dev/server/chromium';
import { exitWithError, runMaintenanceQuery } from '../../dev/server/postgres';

try {
  await runMaintenanceQuery('SELECT 1');
  getChromiumOptions();
} catch (error) {
  exitWithError(error);
}
