import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatorProfile } from '../../simulatorProfile';
import { createAntminerCommands } from './antminerRpc';
import { answerFans, answerWithRows, BOARD_IDS } from './commonReplies';
import { createRpcHandler, type CommandHandler, type CommandHandlers } from './envelope';
import { createPoolCommands } from './poolCommands';
import { applySettings, getFanSettings } from './settingsWrites';

const VERSION = '2025.6.2.101500-3c1d7e90';
const DEFAULT_FREQ_MHZ = 590;
const SESSION_IDLE_TIMEOUT_MS = 60_000;
const PROFILES = [-12, -8, -4, 0, 2].map((step) => {
  const freqMHz = DEFAULT_FREQ_MHZ + step * 25;
  return {
    'Profile Name': step === 0 ? 'default' : `${freqMHz}MHz`,
    Frequency: freqMHz,
    Step: step,
  };
});

function createReadCommands(miner: SimulatedMiner): CommandHandlers {
  const { settings } = miner;
  return {
    ...createAntminerCommands(miner, { unitHs: 1e9, versionFields: { LUXminer: VERSION } }),
    // LuxOS does not connect to a backup pool, and lists it as dead.
    ...createPoolCommands(miner, (priority) =>
      priority === settings.activePoolIndex ? {} : { Status: 'Dead' },
    ),
    config: () =>
      answerWithRows(33, 'CONFIG', [
        {
          MACAddr: miner.macAddress.toLowerCase(),
          Hostname: miner.hostname,
          Profile: settings.workMode,
          CurtailMode: settings.isPaused ? 'Sleep' : 'None',
        },
      ]),
    devs: () =>
      answerWithRows(
        9,
        'DEVS',
        BOARD_IDS.map((id) => ({ ID: id })),
      ),
    temps() {
      const tempC = Math.round(miner.getMetrics().tempC);
      const rows = BOARD_IDS.map((id) => ({
        ID: id,
        TEMP: id,
        TopLeft: tempC,
        TopRight: tempC - 13,
      }));
      return answerWithRows(201, 'TEMPS', rows);
    },
    tempctrl: () =>
      answerWithRows(200, 'TEMPCTRL', [{ Mode: settings.isFanAuto ? 'Automatic' : 'Manual' }]),
    fans: () => answerFans(miner),
    power: () =>
      answerWithRows(311, 'POWER', [{ Watts: Math.round(miner.getMetrics().powerW), PSU: false }]),
    profiles: () => answerWithRows(323, 'PROFILES', PROFILES),
  };
}

function createSessionCommands(miner: SimulatedMiner): CommandHandlers {
  let session: { id: string; usedAt: number } | null = null;
  let sessionCount = 0;
  miner.onReboot(() => (session = null));

  function findOpenSession() {
    const isOpen = session && miner.clock.getTimeMs() - session.usedAt < SESSION_IDLE_TIMEOUT_MS;
    return isOpen ? session : null;
  }

  function requireSession(applyCommand: (values: string[]) => void): CommandHandler {
    return (parameter) => {
      const [sessionId, ...values] = parameter.split(',');
      const openSession = findOpenSession();
      if (!openSession || openSession.id !== sessionId) {
        return { status: 'E', code: 400, message: 'Invalid session_id' };
      }
      openSession.usedAt = miner.clock.getTimeMs();
      if (miner.faults.refusesWrites) return { status: 'E', code: 401, message: 'Miner is busy' };
      applyCommand(values);
      return { code: 300, message: 'OK' };
    };
  }

  return {
    logon() {
      if (findOpenSession())
        return { status: 'E', code: 402, message: 'Another session is active' };
      sessionCount += 1;
      session = { id: `sid${sessionCount}`, usedAt: miner.clock.getTimeMs() };
      return answerWithRows(316, 'SESSION', [{ SessionID: session.id }]);
    },
    logoff(sessionId) {
      if (session?.id === sessionId) session = null;
      return { code: 317, message: 'Session dropped' };
    },
    profileset: requireSession(([name]) => {
      const profile = PROFILES.find((row) => row['Profile Name'] === name);
      if (profile) applySettings(miner, { workMode: name, freqMHz: profile.Frequency });
    }),
    frequencyset: requireSession(([, freqMHz]) =>
      applySettings(miner, { freqMHz: Number(freqMHz) }),
    ),
    fanset: requireSession(([speed = '']) =>
      applySettings(miner, getFanSettings(Number(speed.replace('speed=', '')))),
    ),
    ledset: requireSession(([, state]) => (miner.isIdentifying = state === 'blink')),
    curtail: requireSession(([mode]) => applySettings(miner, { isPaused: mode === 'sleep' })),
    rebootdevice: requireSession(() => miner.reboot()),
  };
}

/** Has board sensors only, and one session at a time. */
export const LUXOS_PROFILE: SimulatorProfile = {
  id: 'luxos',
  driverId: 'luxos',
  hardware: {
    model: 'Antminer S19k Pro',
    coin: 'BTC',
    nominalHashrateHs: 120e12,
    nominalPowerW: 2760,
    normalTempC: 58,
    bootDurationS: 45,
    warmupDurationS: 120,
  },
  settings: { workMode: 'default', freqMHz: DEFAULT_FREQ_MHZ },
  createServers(miner) {
    const commands = { ...createReadCommands(miner), ...createSessionCommands(miner) };
    return { tcp: { 4028: createRpcHandler(miner, `LUXminer ${VERSION}`, commands) } };
  },
};
