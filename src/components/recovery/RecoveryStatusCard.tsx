import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Miner } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useMiner } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, CardBody } from '../Card';
import { NavigationRow } from '../Rows';
import { useRecoveryStatus } from './useRecoveryStatus';
import { useTuningRestore } from './useTuningRestore';

function MinerRecoveryCard({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { recovery } = useServices();
  const reportSave = useSaveReporter();
  const { restoreTuning, isRestoring, sheets } = useTuningRestore(miner);
  const { state, disabledReason, summary } = useRecoveryStatus(miner);
  const original = state.tuning?.original;

  return (
    <>
      <Card testID="recovery-status">
        <NavigationRow
          label={t('recovery.title')}
          {...summary}
          onPress={() => navigation.navigate('Recovery')}
        />
        {state.run?.state === 'gave_up' && !disabledReason ? (
          <CardBody>
            <AppText variant="note">{t('recovery.reset.text')}</AppText>
            <Button
              label={t('recovery.reset.action')}
              variant="secondary"
              onPress={() => reportSave(recovery.resetRun(miner.id))}
            />
          </CardBody>
        ) : null}
        {original ? (
          <CardBody>
            <View className="gap-0.5">
              <AppText tone="caution">{t('recovery.tuning.label')}</AppText>
              <AppText variant="note">
                {t('recovery.tuning.original', {
                  freqMHz: formatter.formatEditable(original.freqMHz),
                  voltageMv: formatter.formatEditable(original.voltageMv),
                })}
              </AppText>
            </View>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label={t('recovery.tuning.restore')}
                variant="secondary"
                className="grow"
                isLoading={isRestoring}
                onPress={restoreTuning}
              />
              <Button
                label={t('recovery.tuning.keep')}
                variant="secondary"
                className="grow"
                isDisabled={isRestoring}
                onPress={() => reportSave(recovery.discardOriginalTuning(miner.id))}
              />
            </View>
          </CardBody>
        ) : null}
      </Card>
      {sheets}
    </>
  );
}

export function RecoveryStatusCard({ minerId }: { minerId: string }) {
  const miner = useMiner(minerId);
  // The key keeps an open sheet from passing to the next miner of a tablet's detail pane.
  return miner ? <MinerRecoveryCard key={minerId} miner={miner} /> : null;
}
