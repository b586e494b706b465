import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectedDevice } from '../../api/inspection';
import type { FleetMatch } from '../../domain/scanPlan';
import { createMinerDraft } from '../../services/minerDraft';
import { joinDetails } from '../miner/minerText';
import { CheckboxRow } from '../Rows';

interface ScanResultRowProps {
  device: InspectedDevice;
  match: FleetMatch;
  isSelected: boolean;
  onSelect: (hosts: string[], isSelected: boolean) => void;
}

export const ScanResultRow = memo(function ScanResultRow({
  device,
  match,
  isSelected,
  onSelect,
}: ScanResultRowProps) {
  const { t } = useTranslation();
  const { host, driver, model, reading } = device;
  const { relation } = match;
  const { name } = relation === 'new' ? createMinerDraft(device) : match.miner;
  const details = [t(`common.minerTypes.${driver.type}`), model === name ? null : model, host];
  const lockedTag = driver.credential?.kind === 'api_key' ? 'needsKey' : 'needsPassword';
  const newTag = reading ? null : lockedTag;
  const tag = relation === 'new' ? newTag : relation;

  return (
    <CheckboxRow
      label={name}
      detail={joinDetails(details)}
      tag={tag ? t(`scan.tags.${tag}`) : undefined}
      tagTone={relation === 'added' ? undefined : 'caution'}
      isDisabled={relation === 'added'}
      isChecked={isSelected}
      onChange={(isChecked) => onSelect([host], isChecked)}
    />
  );
});
