import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../constants/theme';

const ESTIMATED_ROW_HEIGHT = 64;
const CONTENT_STYLE = {
  paddingLeft: layout.gutter,
  paddingRight: layout.gutter,
  paddingBottom: layout.gutter,
};

/** A card row of a virtualized list, which draws its own part of the card's border. */
export function GroupListRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const edgeClasses = `${isFirst ? 'border-t' : ''} ${isLast ? 'border-b' : ''}`;
  return (
    <View className={`border-x border-outline bg-panel ${edgeClasses}`}>
      <View className={isFirst ? '' : 'border-t border-divider'}>{children}</View>
    </View>
  );
}

interface GroupListProps<Item> {
  items: readonly Item[];
  header: ReactElement;
  /** Rows render again when this or their item changes. */
  extraData?: unknown;
  renderItem: (item: Item, index: number) => ReactElement;
}

export function GroupList<Item extends { id: string }>(props: GroupListProps<Item>) {
  return (
    <LegendList
      data={props.items}
      extraData={props.extraData}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => props.renderItem(item, index)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      ListHeaderComponent={props.header}
      contentContainerStyle={CONTENT_STYLE}
      style={{ flex: 1 }}
    />
  );
}
