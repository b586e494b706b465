import { findMaximum, scaleNullable } from '../../../utils/numbers';
import { parseNonNegative, parsePercent, parsePositive, parseRssiDbm } from '../../replyFields';
import { cacheSlowRead } from '../../session';
import { HS_PER_GHS } from '../../units';
import { readCoinFields } from '../coin';
import { defineDriver } from '../defineDriver';
import { readBoardRows, sumBoardHashrates } from '../poll';
import { avalonControl } from './control';
import { findWorkModeId, getAvalonModel, listCapabilities, readAscsetAccess } from './models';
import { getPowerW, getTempC, isInStandby, parseVersionToken, readTokens } from './stats';

const FAN_TOKEN_NAMES = ['Fan1', 'Fan2', 'Fan3', 'Fan4'];

const readCachedAscsetAccess = cacheSlowRead(readAscsetAccess);

export const avalonDriver = defineDriver({
  id: 'avalon',
  name: 'Avalon',
  credential: { kind: 'password' },
  control: avalonControl,
  readModel: async (connection) => parseVersionToken(await readTokens(connection)).model,

  async readFields({ connection, identity, summary }) {
    const tokens = await readTokens(connection);
    const version = identity.model === null ? parseVersionToken(tokens) : identity;
    const model = getAvalonModel(version.model);
    // `GHSspd` is what the device displays. `MHS 5s` of a Nano 3S strays from it by up to a half.
    const hashrateHs =
      scaleNullable(parseNonNegative(tokens.get('GHSspd')), HS_PER_GHS) ??
      summary.hashrateHs ??
      sumBoardHashrates(await readBoardRows(connection));

    return {
      ...(await readCoinFields(connection)),
      model: version.model,
      firmware: version.firmware,
      capabilities: listCapabilities(model, await readCachedAscsetAccess(connection)),
      hashrateHs,
      expectedHashrateHs: scaleNullable(parsePositive(tokens.get('GHSmm')), HS_PER_GHS),
      tempC: getTempC(tokens),
      powerW: getPowerW(tokens, model.powerIndex),
      uptimeS: summary.uptimeS ?? parseNonNegative(tokens.get('Elapsed')),
      isPaused: isInStandby(tokens),
      workMode: findWorkModeId(model, tokens),
      freqMHz: parsePositive(tokens.get('Freq')),
      fanPct: parsePercent(tokens.get('FanR')),
      fanRpm: findMaximum(FAN_TOKEN_NAMES.map((name) => parseNonNegative(tokens.get(name)))),
      wifiRssiDbm: parseRssiDbm(tokens.get('RSSI')),
    };
  },
});
