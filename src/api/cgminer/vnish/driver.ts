import { cacheSlowRead } from '../../session';
import { readAntminerFields } from '../antminer/stats';
import { defineDriver } from '../defineDriver';
import { vnishControl } from './control';
import { readWebInfo, readWebStatus } from './webInfo';

const PAUSED_STATES = ['stopped', 'shutting-down'];

const readCachedWebInfo = cacheSlowRead(readWebInfo);

export const vnishDriver = defineDriver({
  id: 'vnish',
  name: 'Vnish',
  credential: { kind: 'password' },
  control: vnishControl,

  async readFields(poll) {
    const fields = await readAntminerFields(poll);
    const info = await readCachedWebInfo(poll.connection);
    const minerState = fields.hashrateHs
      ? null
      : (await readWebStatus(poll.connection)).miner_state;
    return {
      ...fields,
      ...info,
      isPaused: fields.isPaused || PAUSED_STATES.includes(minerState ?? ''),
      fault: minerState === 'failure' ? 'hardware' : null,
    };
  },
});
