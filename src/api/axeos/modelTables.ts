import type { TuningOptions } from './tuning';

// The vendors' options, for firmware that does not list them and for naming the preset in a poll.

function defineOptions(
  frequenciesMHz: number[],
  defaultFreqMHz: number,
  voltagesMv: number[],
  defaultVoltageMv: number,
): TuningOptions {
  return { frequenciesMHz, defaultFreqMHz, voltagesMv, defaultVoltageMv };
}

function listSteps(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

const BM1366_FREQUENCIES = [400, 425, 450, 475, 485, 500, 525, 550, 575];
const BM1368_FREQUENCIES = [400, 425, 450, 475, 485, 490, 500, 525, 550, 575];
const BM1370_FREQUENCIES = [400, 490, 525, 550, 600, 625];
const BM1370_VOLTAGES = [1000, 1060, 1100, 1150, 1200, 1250];
const NERD_BM1370_VOLTAGES = listSteps(1120, 1200, 10);

const BM1397 = defineOptions([...BM1366_FREQUENCIES, 600], 425, listSteps(1100, 1500, 50), 1400);
const BM1366 = defineOptions(BM1366_FREQUENCIES, 485, listSteps(1100, 1300, 50), 1200);
const BM1368 = defineOptions(BM1368_FREQUENCIES, 490, [1100, 1150, 1166, 1200, 1250, 1300], 1166);
const BM1370 = defineOptions(BM1370_FREQUENCIES, 525, BM1370_VOLTAGES, 1150);
const GAMMA_DUO = defineOptions([350, 375, 380, 400, 410], 400, BM1370_VOLTAGES, 1150);
const GAMMA_HEX = defineOptions([...BM1370_FREQUENCIES, 690], 690, BM1370_VOLTAGES, 1200);
const NAJA_DUO = defineOptions([327, 350, 375, 380, 400, 410], 327, BM1370_VOLTAGES, 1000);

interface BitaxeBoard {
  model: string;
  asicModel: string;
  asicCount: number;
  options: TuningOptions;
}

type BoardRow = [
  boardVersions: string[],
  name: string,
  asicModel: string,
  asicCount: number,
  options: TuningOptions,
];

const BOARD_ROWS: BoardRow[] = [
  [['2.2', '102'], 'Max', 'BM1397', 1, BM1397],
  [['0.11', '201', '202', '203', '204', '205', '206', '207'], 'Ultra', 'BM1366', 1, BM1366],
  [['302', '303'], 'Hex', 'BM1366', 6, BM1366],
  [['400', '401', '402', '403'], 'Supra', 'BM1368', 1, BM1368],
  [['600', '601', '602', '603'], 'Gamma', 'BM1370', 1, BM1370],
  [['650'], 'Gamma Duo', 'BM1370', 2, GAMMA_DUO],
  [['701', '702'], 'Supra Hex', 'BM1368', 6, BM1368],
  [['801'], 'Gamma Turbo', 'BM1370', 2, BM1370],
  [['1201'], 'Naja Duo', 'BM1372/BM1373', 2, NAJA_DUO],
  [['1300'], 'Gamma Hex', 'BM1370', 6, GAMMA_HEX],
];

const BOARDS_BY_VERSION = new Map<string | null, BitaxeBoard>(
  BOARD_ROWS.flatMap(([boardVersions, name, asicModel, asicCount, options]) =>
    boardVersions.map(
      (version) => [version, { model: `Bitaxe ${name}`, asicModel, asicCount, options }] as const,
    ),
  ),
);

const OPTIONS_BY_ASIC = new Map<string | null, TuningOptions>(
  Object.entries({ BM1397, BM1366, BM1368, BM1370 }),
);

interface BoardIdentity {
  boardVersion: string | null;
  ASICModel: string | null;
}

/** Null also for a fork that reuses a board number with another chip. */
export function findBitaxeBoard({ boardVersion, ASICModel }: BoardIdentity): BitaxeBoard | null {
  const board = BOARDS_BY_VERSION.get(boardVersion);
  return board?.asicModel === ASICModel ? board : null;
}

export function findBitaxeOptions(identity: BoardIdentity): TuningOptions | null {
  return findBitaxeBoard(identity)?.options ?? OPTIONS_BY_ASIC.get(identity.ASICModel) ?? null;
}

const NERD_BM1368 = defineOptions(
  [400, 425, 450, 475, 490, 500, 525, 550, 575],
  490,
  listSteps(1100, 1350, 50),
  1250,
);
const NERD_BM1370 = defineOptions(
  [500, 515, 525, 550, 575, 590, 600],
  600,
  NERD_BM1370_VOLTAGES,
  1150,
);

/** Newer models are absent, because every firmware that runs on them lists their options. */
const OPTIONS_BY_NERD_MODEL = new Map<string | null, TuningOptions>([
  ['NerdAxe', BM1366],
  ['NerdAxeGamma', defineOptions([500, 515, 525, 550, 575], 515, NERD_BM1370_VOLTAGES, 1150)],
  ['NerdQAxe+', NERD_BM1368],
  ['NerdOCTAXE+', NERD_BM1368],
  ['NerdQAxe++', NERD_BM1370],
  ['NerdOCTAXE-γ', NERD_BM1370],
]);

export function findNerdOptions(deviceModel: string | null): TuningOptions | null {
  return OPTIONS_BY_NERD_MODEL.get(deviceModel) ?? null;
}
