import type { Translation } from '../translation';
import { alerts } from './alerts';
import { blocks } from './blocks';
import { common } from './common';
import { control } from './control';
import { earnings } from './earnings';
import { fleet } from './fleet';
import { groups } from './groups';
import { history } from './history';
import { miner } from './miner';
import { minerForm } from './minerForm';
import { onboarding } from './onboarding';
import { phone } from './phone';
import { recovery } from './recovery';
import { scan } from './scan';
import { settings } from './settings';
import { sync } from './sync';
import { thresholds } from './thresholds';

export const es: Translation = {
  alerts,
  blocks,
  common,
  control,
  earnings,
  fleet,
  groups,
  history,
  miner,
  minerForm,
  onboarding,
  phone,
  recovery,
  scan,
  settings,
  sync,
  thresholds,
};
