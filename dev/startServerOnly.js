import { createSupervisor } from './createSupervisor';
import { launchServer } from './launchServer';

const supervisor = createSupervisor();
launchServer(supervisor).then(console.log, supervisor.stopWithError);
