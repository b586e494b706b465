import type { ScreenProps } from '../../navigation/routes';
import { MinerDetail } from './MinerDetail';

export function MinerDetailScreen({ route }: ScreenProps<'MinerDetail'>) {
  return <MinerDetail minerId={route.params.minerId} kind="stack" />;
}
