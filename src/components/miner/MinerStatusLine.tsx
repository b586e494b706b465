import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MinerView } from '../../hooks/useMinerView';
import { AppText } from '../AppText';
import { StatusDot } from '../StatusDot';
import { LastSeenText } from './LastSeenText';
import { joinDetails } from './minerText';

export function MinerStatusLine({ view }: { view: MinerView }) {
  const { t } = useTranslation();
  const { miner, state, stateTone } = view;
  const mode = `${t(`common.modes.${miner.mode}`)} ${miner.coin ?? ''}`.trim();
  return (
    <View className="shrink gap-0.5">
      <View className="flex-row items-center gap-2">
        <StatusDot tone={stateTone} />
        <AppText variant="label" tone={stateTone} className="shrink">
          {joinDetails([t(`common.states.${state}`), mode])}
        </AppText>
      </View>
      {view.isStale ? <LastSeenText lastSeenAt={view.status.lastSeenAt} /> : null}
    </View>
  );
}
