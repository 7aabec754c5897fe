import { changeSubscription } from '../forecast/change-subscription';
import { runCommand } from './run-command';

runCommand(({ subscriptions }, commandArguments) =>
  changeSubscription(subscriptions, commandArguments, Date.now()),
);
