import { useTranslation } from 'react-i18next';

import type { MinerType } from '../../domain/miner';
import { supportsDownclock } from '../../domain/recovery/downclock';
import { POLICY_RANGES } from '../../domain/recoveryPolicy';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useRules } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { SwitchRow } from '../Rows';
import { SettingField } from '../SettingField';

const DOWNCLOCK_FIELDS = [
  { name: 'freqStepMHz', unit: 'MHz' },
  { name: 'freqFloorMHz', unit: 'MHz' },
  { name: 'voltFloorMv', unit: 'mV' },
] as const;

export function PolicyCard({ type }: { type: MinerType }) {
  const { t } = useTranslation();
  const { rules } = useServices();
  const reportSave = useSaveReporter();
  const readNumber = useNumberReader();
  const policy = useRules((state) => state.policies[type]);
  const { rebootEnabled } = policy;
  const isDownclockOn = supportsDownclock(type) && rebootEnabled && policy.undervoltEnabled;

  async function saveField(name: keyof typeof POLICY_RANGES, text: string) {
    const input = readNumber(text, { ...POLICY_RANGES[name], isInteger: true });
    if ('error' in input) return input.error;
    await rules.updatePolicy(type, { [name]: input.value });
    return null;
  }

  return (
    <Card>
      <SwitchRow
        label={t(`recovery.policy.reboot.${type}`)}
        isOn={rebootEnabled}
        onChange={(isOn) => reportSave(rules.updatePolicy(type, { rebootEnabled: isOn }))}
      />
      {supportsDownclock(type) ? (
        <SwitchRow
          label={t('recovery.policy.downclock')}
          description={t(
            `recovery.policy.${rebootEnabled ? 'downclockText' : 'downclockNeedsReboot'}`,
          )}
          isOn={isDownclockOn}
          isDisabled={!rebootEnabled}
          onChange={(isOn) => reportSave(rules.updatePolicy(type, { undervoltEnabled: isOn }))}
        />
      ) : null}
      {isDownclockOn ? (
        <CardBody>
          {DOWNCLOCK_FIELDS.map(({ name, unit }) => (
            <SettingField
              key={name}
              label={t(`recovery.policy.${name}`)}
              value={String(policy[name])}
              suffix={unit}
              keyboardType="number-pad"
              onCommit={(text) => saveField(name, text)}
            />
          ))}
          <AppText variant="note">{t('recovery.policy.floorHint')}</AppText>
        </CardBody>
      ) : null}
    </Card>
  );
}
