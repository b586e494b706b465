import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PoolChangeNotice } from '../../components/alerts/PoolChangeNotice';
import { BlockCard } from '../../components/blocks/BlockCard';
import { Card } from '../../components/Card';
import { MinerActionBar } from '../../components/control/MinerActionBar';
import { MinerEarningsCard } from '../../components/earnings/MinerEarningsCard';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { MinerHashratePanel } from '../../components/history/MinerHashratePanel';
import { IconButton } from '../../components/IconButton';
import { DeletedMinerState } from '../../components/miner/DeletedMinerState';
import { MinerInfoCard } from '../../components/miner/MinerInfoCard';
import { MinerMetrics } from '../../components/miner/MinerMetrics';
import { MinerStatusLine } from '../../components/miner/MinerStatusLine';
import { joinDetails } from '../../components/miner/minerText';
import { MonitoringCard } from '../../components/miner/MonitoringCard';
import { ProblemBanner } from '../../components/miner/ProblemBanner';
import { RecoveryStatusCard } from '../../components/recovery/RecoveryStatusCard';
import { Screen } from '../../components/Screen';
import { DEFAULT_PORTS } from '../../domain/miner';
import { useMinerView } from '../../hooks/useMinerView';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';

/** One miner, as a screen of the stack or as the pane beside the dashboard. */
export function MinerDetail({ minerId, kind }: { minerId: string; kind: 'stack' | 'pane' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { polling } = useServices();
  const refreshControl = usePullToRefresh(() => polling.pollMiners([minerId]));
  const view = useMinerView(minerId);

  if (!view) {
    return (
      <Screen kind={kind} title={t('miner.title')}>
        <DeletedMinerState />
      </Screen>
    );
  }

  const { miner, problem } = view;
  const address =
    miner.port === DEFAULT_PORTS[miner.type] ? miner.host : `${miner.host}:${miner.port}`;
  return (
    <Screen
      testID="miner-detail"
      kind={kind}
      isFullWidth={kind === 'pane'}
      title={miner.name}
      subtitle={joinDetails([miner.model !== miner.name && miner.model, address])}
      actions={
        <IconButton
          icon="pencil"
          size={20}
          label={t('miner.edit')}
          onPress={() => navigation.navigate('MinerForm', { minerId })}
        />
      }
      refreshControl={refreshControl}
      footer={<MinerActionBar minerId={minerId} />}
    >
      {kind === 'stack' ? <FleetNotices /> : null}
      {problem ? <ProblemBanner problem={problem} view={view} /> : null}
      <BlockCard minerId={minerId} />
      <PoolChangeNotice minerId={minerId} />
      <Card>
        <MinerHashratePanel minerId={minerId} statusLine={<MinerStatusLine view={view} />} />
        <MinerMetrics view={view} />
      </Card>
      <MinerEarningsCard minerId={minerId} />
      <MinerInfoCard view={view} />
      <MonitoringCard miner={miner} />
      <RecoveryStatusCard minerId={minerId} />
    </Screen>
  );
}
