import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { chooseManualFanSpeed, getPresetValues, type TuningDraft } from '../../domain/controlDraft';
import type { FieldResults } from '../../domain/controlResult';
import type { ControlState, FanSetting, MinerSettings } from '../../domain/minerSettings';
import { Card } from '../Card';
import { ControlRow } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';
import { FieldResultMessage } from './FieldResultMessage';
import { RangeSlider } from './RangeSlider';
import { WorkModeRow } from './WorkModeRow';

interface TuningCardProps {
  state: ControlState;
  draft: TuningDraft;
  results: FieldResults;
  /** The settings before the write that `results` describes. */
  previousSettings: MinerSettings;
  runningFanPct: number | null;
  isDisabled: boolean;
  onEdit: (edit: TuningDraft) => void;
}

function getManualSpeed(fan: FanSetting | null): number | null {
  return fan?.mode === 'manual' ? fan.speedPct : null;
}

/** Renders nothing for a miner that has only a pool. */
export function TuningCard(props: TuningCardProps) {
  const { state, draft, results, previousSettings, runningFanPct, isDisabled, onEdit } = props;
  const { t } = useTranslation();
  const { settings, workModes, frequencyRange, voltageRange, fanRange } = state;
  if (workModes.length === 0 && !frequencyRange && !voltageRange && !fanRange) return null;

  const hasExplicitValue = draft.freqMHz !== undefined || draft.voltageMv !== undefined;
  const values = { ...getPresetValues(draft, state), ...draft };
  const fan = draft.fan ?? settings.fan;
  const sliders = [
    { field: 'freqMHz', range: frequencyRange, label: t('control.tuning.frequency'), unit: ' MHz' },
    { field: 'voltageMv', range: voltageRange, label: t('control.tuning.voltage'), unit: ' mV' },
  ] as const;

  function selectFanMode(mode: FanSetting['mode']) {
    if (!fanRange || mode === fan?.mode) return;
    const speedPct = getManualSpeed(settings.fan) ?? chooseManualFanSpeed(fanRange, runningFanPct);
    onEdit({ fan: mode === 'auto' ? { mode } : { mode, speedPct } });
  }

  return (
    <Card>
      {workModes.length > 0 ? (
        <WorkModeRow
          workModes={workModes}
          currentId={settings.workMode}
          selectedId={hasExplicitValue ? null : (draft.workMode ?? settings.workMode)}
          result={results.workMode}
          isDisabled={isDisabled}
          onSelect={(workMode) => onEdit({ workMode })}
        />
      ) : null}
      {sliders.map(({ field, range, ...text }) =>
        range ? (
          <RangeSlider
            key={field}
            {...text}
            range={range}
            value={values[field] ?? settings[field] ?? range.min}
            currentValue={settings[field]}
            previousValue={previousSettings[field]}
            result={results[field]}
            isDisabled={isDisabled}
            onChange={(value) => onEdit({ [field]: value })}
          />
        ) : null,
      )}
      {fanRange ? (
        <View>
          <ControlRow label={t('control.tuning.fan')}>
            <SegmentedControl
              label={t('control.tuning.fan')}
              options={[
                { value: 'auto', label: t('control.tuning.fanAuto') },
                { value: 'manual', label: t('control.tuning.fanManual') },
              ]}
              value={fan?.mode ?? null}
              isDisabled={isDisabled}
              onChange={selectFanMode}
            />
          </ControlRow>
          {fan?.mode === 'manual' ? (
            <RangeSlider
              label={t('control.tuning.fanSpeed')}
              unit="%"
              range={fanRange}
              value={fan.speedPct}
              currentValue={getManualSpeed(settings.fan)}
              previousValue={getManualSpeed(previousSettings.fan)}
              result={results.fan}
              isDisabled={isDisabled}
              onChange={(speedPct) => onEdit({ fan: { mode: 'manual', speedPct } })}
            />
          ) : null}
          {fan?.mode !== 'manual' && results.fan ? (
            <View className="px-3.5 pb-3">
              <FieldResultMessage result={results.fan} />
            </View>
          ) : null}
        </View>
      ) : null}
    </Card>
  );
}
