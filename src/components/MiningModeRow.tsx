import { useTranslation } from 'react-i18next';

import { MINING_MODES, type MiningMode } from '../domain/miner';
import { ControlRow } from './Rows';
import { SegmentedControl } from './SegmentedControl';

interface MiningModeRowProps {
  value: MiningMode;
  onChange: (mode: MiningMode) => void;
}

export function MiningModeRow({ value, onChange }: MiningModeRowProps) {
  const { t } = useTranslation();
  const label = t('minerForm.mode');
  const options = MINING_MODES.map((mode) => ({ value: mode, label: t(`common.modes.${mode}`) }));
  return (
    <ControlRow label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </ControlRow>
  );
}
