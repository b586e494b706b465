import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectedDevice } from '../../api/inspection';
import type { FleetMatch } from '../../domain/scanPlan';
import { createMinerDraft } from '../../services/minerDraft';
import { Card } from '../Card';
import { CheckboxRow } from '../Rows';

export interface ScanResult {
  device: InspectedDevice;
  match: FleetMatch;
  isSelected: boolean;
}

type SelectionHandler = (hosts: string[], isSelected: boolean) => void;

interface ScanResultRowProps extends Omit<ScanResult, 'match'> {
  relation: FleetMatch['relation'];
  knownName: string | undefined;
  onSelect: SelectionHandler;
}

const ScanResultRow = memo(function ScanResultRow({
  device,
  relation,
  knownName,
  isSelected,
  onSelect,
}: ScanResultRowProps) {
  const { t } = useTranslation();
  const { host, driver, model, reading } = device;
  const name = knownName ?? createMinerDraft(device).name;
  const details = [t(`common.minerTypes.${driver.type}`), model === name ? null : model, host];
  const lockedTag = driver.credential?.kind === 'api_key' ? 'needsKey' : 'needsPassword';
  const newTag = reading ? null : lockedTag;
  const tag = relation === 'new' ? newTag : relation;

  return (
    <CheckboxRow
      label={name}
      detail={details.filter(Boolean).join(' · ')}
      tag={tag ? t(`scan.tags.${tag}`) : undefined}
      tagTone={relation === 'added' ? undefined : 'caution'}
      isDisabled={relation === 'added'}
      isChecked={isSelected}
      onChange={(isChecked) => onSelect([host], isChecked)}
    />
  );
});

export function ScanResultList(props: { results: ScanResult[]; onSelect: SelectionHandler }) {
  return (
    <Card>
      {props.results.map(({ device, match, isSelected }) => (
        <ScanResultRow
          key={device.host}
          device={device}
          relation={match.relation}
          knownName={match.relation === 'new' ? undefined : match.miner.name}
          isSelected={isSelected}
          onSelect={props.onSelect}
        />
      ))}
    </Card>
  );
}
