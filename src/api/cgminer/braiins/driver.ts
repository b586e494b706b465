import { findMaximum, scaleNullable, sumNonNull } from '../../../utils/numbers';
import { readWithStoredCredential } from '../../httpAuth';
import { parsePositive, parseText } from '../../replyFields';
import { cacheSlowRead, cacheWhileHashing } from '../../session';
import { HS_PER_MHS } from '../../units';
import { getAntminerCoin } from '../coin';
import { defineDriver } from '../defineDriver';
import { readDeviceModel } from '../identity';
import { readBoardRows, sumBoardHashrates } from '../poll';
import { getFirstRow, getRows, readOptionalCommand } from '../rpc';
import { readFanFields, readHottestSensorC } from '../sensors';
import { formatPowerTarget } from './configuration';
import { braiinsControl, readCapabilities, RPC_CAPABILITIES } from './control';
import { DEFAULT_USERNAME, readIsPaused } from './restApi';

/** Builds report `Frequency` in Hz or in MHz. */
const MIN_FREQUENCY_IN_HZ = 1e5;

const readBoardDetails = cacheWhileHashing(async (connection) => {
  const reply = await readOptionalCommand(connection, 'devdetails');
  const rows = getRows(reply, 'DEVDETAILS');
  const frequency = findMaximum(rows.map((row) => parsePositive(row.Frequency)));
  return {
    model: parseText(rows[0]?.Model),
    freqMHz:
      frequency !== null && frequency >= MIN_FREQUENCY_IN_HZ
        ? Math.round(frequency / 1e6)
        : frequency,
    // Port 4028 has no standby field, but a paused miner has shut its hashboards down.
    areBoardsOff: reply.message === 'Unavailable',
  };
});

const readSlowFields = cacheSlowRead(async (connection) => {
  const boardRows = await readBoardRows(connection);
  const nominalRate = sumNonNull(boardRows.map((row) => parsePositive(row['Nominal MHS'])));
  return {
    ...(await readFanFields(connection)),
    expectedHashrateHs: scaleNullable(nominalRate, HS_PER_MHS),
    capabilities: await readCapabilities(connection),
  };
});

export const braiinsDriver = defineDriver({
  id: 'braiins',
  name: 'Braiins OS',
  credential: { kind: 'username_password', defaultUsername: DEFAULT_USERNAME },
  control: braiinsControl,
  readModel: readDeviceModel,

  async readFields({ connection, summary }) {
    const hashrateHs = summary.hashrateHs ?? sumBoardHashrates(await readBoardRows(connection));
    const tempC = await readHottestSensorC(connection);
    const tuner = getFirstRow(await readOptionalCommand(connection, 'tunerstatus'), 'TUNERSTATUS');
    const { model, freqMHz, areBoardsOff } = await readBoardDetails(connection, hashrateHs);
    const slowFields = await readSlowFields(connection);
    const needsStatus = !hashrateHs && slowFields.capabilities !== RPC_CAPABILITIES;
    const isPaused = needsStatus ? await readWithStoredCredential(connection, readIsPaused) : null;
    return {
      ...slowFields,
      model,
      coin: getAntminerCoin(/antminer/i.test(model ?? '') ? model : null),
      hashrateHs,
      tempC,
      powerW: parsePositive(tuner.ApproximateMinerPowerConsumption),
      workMode: formatPowerTarget(parsePositive(tuner.PowerLimit)),
      freqMHz,
      isPaused: isPaused ?? areBoardsOff,
    };
  },
});
