import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  LIMIT_NAMES,
  LimitField,
  SWITCH_NAMES,
  useLimitFormatter,
  type LimitName,
} from '../../components/alerts/LimitField';
import { AppText } from '../../components/AppText';
import { Card, CardBody } from '../../components/Card';
import { DeletedMinerState } from '../../components/miner/DeletedMinerState';
import { SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Miner } from '../../domain/miner';
import { EMPTY_OVERRIDE, type DeviceOverride } from '../../domain/thresholds';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useMiner, useRules } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

function OverrideForm({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const { rules } = useServices();
  const reportSave = useSaveReporter();
  const formatLimit = useLimitFormatter();
  const defaults = useRules((state) => state.thresholds[miner.type]);
  const override = useRules((state) => state.overrides.get(miner.id) ?? EMPTY_OVERRIDE);
  const changeOverride = (changes: Partial<DeviceOverride>) =>
    reportSave(rules.updateOverride(miner.id, changes));

  async function saveLimit(name: LimitName, value: number): Promise<void> {
    // A field also commits when "Use type default" or the miner's deletion removes it.
    const storedValue = rules.store.getState().overrides.get(miner.id)?.[name] ?? null;
    if (storedValue !== null) await rules.updateOverride(miner.id, { [name]: value });
  }

  return (
    <>
      {LIMIT_NAMES.map((name) => (
        <Card key={name} heading={t(`thresholds.${name}.label`)} testID={`override-${name}`}>
          <SwitchRow
            label={t('thresholds.useTypeDefault')}
            description={t('thresholds.typeDefault', {
              type: t(`common.minerTypes.${miner.type}`),
              value: formatLimit(name, defaults[name]),
            })}
            isOn={override[name] === null}
            onChange={(isOn) => changeOverride({ [name]: isOn ? null : defaults[name] })}
          />
          {override[name] === null ? null : (
            <CardBody>
              <LimitField
                name={name}
                value={override[name]}
                isLabelHidden
                onSave={(value) => saveLimit(name, value)}
              />
            </CardBody>
          )}
        </Card>
      ))}
      <Card heading={t('thresholds.events')}>
        {SWITCH_NAMES.map((name) => (
          <View key={name} className="px-3.5 pb-1.5 pt-3">
            <AppText>{t(`thresholds.${name}.label`)}</AppText>
            <SegmentedControl
              label={t(`thresholds.${name}.label`)}
              options={[
                {
                  value: null,
                  label: t(defaults[name] ? 'thresholds.defaultOn' : 'thresholds.defaultOff'),
                },
                { value: true, label: t('common.on') },
                { value: false, label: t('common.off') },
              ]}
              value={override[name]}
              onChange={(value) => changeOverride({ [name]: value })}
            />
          </View>
        ))}
      </Card>
    </>
  );
}

export function MinerThresholdsScreen({ route }: ScreenProps<'MinerThresholds'>) {
  const { t } = useTranslation();
  const miner = useMiner(route.params.minerId);
  return (
    <Screen title={t('thresholds.title')} subtitle={miner?.name} body="form">
      {miner ? <OverrideForm miner={miner} /> : <DeletedMinerState />}
    </Screen>
  );
}
