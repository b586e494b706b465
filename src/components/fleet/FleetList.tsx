import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { layout } from '../../constants/theme';
import type { FleetSection } from '../../domain/fleetOrder';
import { useBlockMinerIds } from '../../hooks/useBlockMinerIds';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { BlockCard } from '../blocks/BlockCard';
import { VirtualList } from '../VirtualList';
import { buildFleetListItems, countGridColumns, type FleetListItem } from './fleetListItems';
import { FleetSectionHeading } from './FleetSectionHeading';
import { MinerListItem } from './MinerListItem';
import { MinerTile } from './MinerTile';

/** The totals card alone. */
const MIN_HEADER_HEIGHT = 220;

function renderItem({ item }: { item: FleetListItem }) {
  switch (item.kind) {
    case 'heading':
      return <FleetSectionHeading section={item.section} />;
    case 'row':
      return (
        <MinerListItem
          minerId={item.minerId}
          surface="neutral"
          isFirst={item.isFirst}
          isLast={item.isLast}
        />
      );
    case 'card':
      return (
        <View className={item.isLast ? '' : 'pb-grid'}>
          {item.hasBlock ? <BlockCard minerId={item.minerId} /> : null}
          <MinerListItem
            minerId={item.minerId}
            surface={item.isPinned ? 'fault' : 'gold'}
            isFirst={!item.hasBlock}
            isLast
          />
        </View>
      );
    case 'tiles':
      return (
        <View className={`flex-row gap-grid ${item.isLast ? '' : 'pb-grid'}`}>
          {Array.from({ length: item.columnCount }, (_, column) => {
            const minerId = item.minerIds[column];
            return (
              <View key={minerId ?? column} className="flex-1">
                {minerId ? <MinerTile minerId={minerId} /> : null}
              </View>
            );
          })}
        </View>
      );
  }
}

interface FleetListProps {
  sections: FleetSection[];
  header: ReactElement;
}

export function FleetList({ sections, header }: FleetListProps) {
  const { width: windowWidth, fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(windowWidth);
  const blockMinerIds = useBlockMinerIds();
  const isGrid = useSetting('viewMode') === 'grid';
  const gridColumnCount = isGrid ? countGridColumns(width - 2 * layout.gutter, fontScale) : null;
  const items = useMemo(
    () => buildFleetListItems(sections, blockMinerIds, gridColumnCount),
    [sections, blockMinerIds, gridColumnCount],
  );
  const refreshControl = usePullToRefresh(useServices().polling.runPollCycle);

  return (
    <View testID="fleet-list" className="flex-1" onLayout={handleLayout}>
      <VirtualList
        items={items}
        renderItem={renderItem}
        header={header}
        estimatedHeaderSize={MIN_HEADER_HEIGHT}
        refreshControl={refreshControl}
      />
    </View>
  );
}
