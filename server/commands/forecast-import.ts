import { importRun } from '../forecast/import-run';
import { runCommand } from './run-command';

runCommand(({ forecasts }, filePaths) => importRun(forecasts, filePaths));
