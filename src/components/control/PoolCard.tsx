import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldResult } from '../../domain/controlResult';
import type { Coin } from '../../domain/miner';
import type { PoolAddress } from '../../domain/minerSettings';
import type { SavedPool } from '../../domain/savedPool';
import { useSavedPools } from '../../hooks/useSavedPools';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { TextButton } from '../TextButton';
import { formatPoolEndpoint } from './controlText';
import { FieldResultMessage } from './FieldResultMessage';
import { PoolFields } from './PoolFields';
import { SavedPoolSheet } from './SavedPoolSheet';

interface PoolCardProps {
  coin: Coin | null;
  /** The device's pool and the edited one, while they differ. */
  currentPool: PoolAddress | null;
  editedPool: PoolAddress | null;
  result: FieldResult | undefined;
  isDisabled: boolean;
  onEdit: () => void;
  onSelectSavedPool: (pool: SavedPool) => void;
}

export function PoolCard(props: PoolCardProps) {
  const { coin, currentPool, editedPool, result, isDisabled } = props;
  const { t } = useTranslation();
  const pools = useSavedPools().filter((pool) => pool.coin === coin);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const savedPoolsButton = (
    <TextButton
      label={t('control.pool.savedPools')}
      icon="chevron-forward"
      variant="detail"
      tone="strong"
      isDisabled={isDisabled}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <>
      <Card heading={t('control.pool.heading')} accessory={coin ? savedPoolsButton : null}>
        <CardBody>
          <PoolFields
            passwordPlaceholder={t('control.pool.unchanged')}
            isDisabled={isDisabled}
            onEdit={props.onEdit}
          />
          {editedPool ? (
            <View accessible className="gap-1">
              {currentPool ? (
                <AppText variant="detail">
                  {`${formatPoolEndpoint(currentPool)}\n${currentPool.worker}`}
                </AppText>
              ) : null}
              <AppText variant="detailBold" tone="strong">
                {`→ ${formatPoolEndpoint(editedPool)}\n${editedPool.worker}`}
              </AppText>
            </View>
          ) : null}
          <FieldResultMessage result={result} />
        </CardBody>
      </Card>
      <SavedPoolSheet
        isVisible={isSheetVisible}
        pools={pools}
        onSelect={props.onSelectSavedPool}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
