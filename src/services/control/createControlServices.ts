import type { ControlDependencies } from './controlDependencies';
import { createControlService } from './controlService';
import { createGroupService } from './groupService';
import { createSavedPoolService } from './savedPoolService';

export async function createControlServices(dependencies: ControlDependencies) {
  const control = createControlService(dependencies);
  const savedPools = await createSavedPoolService(dependencies);
  const groups = createGroupService({ miners: dependencies.miners, control, savedPools });
  return { control, groups, savedPools };
}
