import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PoolIdentity } from '../../domain/alerts/alert';
import { usePoolChange } from '../../hooks/usePoolChange';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useMiner } from '../../hooks/useStores';
import { formatPoolEndpoint } from '../../i18n/alertText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';

interface PoolRowProps {
  label: string;
  pool: PoolIdentity;
  /** What differs from this pool is highlighted. */
  previousPool?: PoolIdentity | null;
}

/** A worker is never shortened: a changed wallet address can differ in the middle only. */
function PoolRow({ label, pool, previousPool }: PoolRowProps) {
  const getTextProps = (field: keyof PoolIdentity) =>
    previousPool && previousPool[field] !== pool[field]
      ? ({ variant: 'detailBold', tone: 'caution' } as const)
      : ({ variant: 'detail', tone: 'body' } as const);
  return (
    <View accessible className="gap-0.5 px-3.5 py-2.5">
      <AppText variant="label">{label}</AppText>
      <AppText {...getTextProps('url')}>{formatPoolEndpoint(pool)}</AppText>
      {pool.worker ? <AppText {...getTextProps('worker')}>{pool.worker}</AppText> : null}
    </View>
  );
}

/** Renders nothing unless the miner has a pool change that the user has not accepted. */
export function PoolChangeNotice({ minerId }: { minerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { poolWatch } = useServices();
  const reportSave = useSaveReporter();
  const canChangePool = useMiner(minerId)?.capabilities.includes('pool');
  const deviation = usePoolChange(minerId);
  if (!deviation) return null;
  const { cause, from, to } = deviation;

  return (
    <Card surface="caution" testID="pool-change-notice">
      <View className="flex-row gap-2.5 px-3.5 py-3">
        <Icon name="swap-horizontal" tone="caution" />
        <View className="flex-1 gap-0.5">
          <AppText variant="title" role="heading">
            {t(`alerts.poolNotice.${cause}.title`)}
          </AppText>
          <AppText variant="note" tone="body">
            {t(`alerts.poolNotice.${cause}.message`)}
          </AppText>
        </View>
      </View>
      {from ? <PoolRow label={t('alerts.poolNotice.before')} pool={from} /> : null}
      <PoolRow label={t('alerts.poolNotice.now')} pool={to} previousPool={from} />
      <View className="flex-row flex-wrap gap-x-2 px-3.5 py-1">
        <Button
          label={t(`alerts.poolNotice.${cause}.accept`)}
          variant="secondary"
          size="small"
          onPress={() => reportSave(poolWatch.acceptPoolChange(minerId, deviation))}
        />
        {canChangePool ? (
          <Button
            label={t('alerts.poolNotice.edit')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Control', { minerId })}
          />
        ) : null}
      </View>
    </Card>
  );
}
