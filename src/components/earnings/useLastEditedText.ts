import { useTranslation } from 'react-i18next';

import type { Coin } from '../../domain/miner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useCoinNetwork } from '../../hooks/useNetworkFigures';

/** Undefined until a figure of `coin` has been edited. */
export function useLastEditedText(coin: Coin): string | undefined {
  const { t } = useTranslation();
  const { editedAt } = useCoinNetwork(coin);
  const time = useFormatter().formatRelativeTime(editedAt, useCurrentTime());
  return editedAt === null ? undefined : t('earnings.figures.lastEdited', { time });
}
