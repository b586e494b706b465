import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { layout } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';

const ESTIMATED_ITEM_HEIGHT = 64;
// Legend List's browser build ignores `paddingHorizontal`.
const CONTENT_STYLE = {
  paddingLeft: layout.gutter,
  paddingRight: layout.gutter,
  paddingBottom: layout.gutter,
};

interface ListItem {
  key: string;
  /** Items of one kind have a similar height. */
  kind?: string;
}

interface VirtualListProps<Item> {
  items: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  /** A row renders again only when this or its item changes. */
  extraData?: unknown;
  header: ReactElement;
  /** Keeps the first frame from mounting the rows that a tall header pushes out of view. */
  estimatedHeaderSize?: number;
  footer?: ReactElement | null;
  refreshControl?: ScrollViewProps['refreshControl'];
}

function renderScrollView(props: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      indicatorStyle="white"
    />
  );
}

const getItemKey = (item: ListItem) => item.key;
const getItemKind = (item: ListItem) => item.kind;

/** The body of a `bare` screen: it mounts only the rows near the visible area. */
export function VirtualList<Item extends ListItem>({
  items,
  header,
  footer,
  extraData,
  ...listProps
}: VirtualListProps<Item>) {
  // The formatter changes with the language, the temperature unit and the currency.
  const formatter = useFormatter();
  const rowInputs = useMemo(() => [extraData, formatter], [extraData, formatter]);
  return (
    <LegendList
      {...listProps}
      data={items}
      extraData={rowInputs}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      estimatedItemSize={ESTIMATED_ITEM_HEIGHT}
      recycleItems={false}
      // Anchoring would push a newly pinned miner, or a banner, above the visible area.
      maintainVisibleContentPosition={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderScrollComponent={renderScrollView}
      contentContainerStyle={CONTENT_STYLE}
      style={{ flex: 1 }}
    />
  );
}

interface VirtualCardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A card row of a `VirtualList`, which draws its own part of the card's border. */
export function VirtualCardRow({ isFirst, isLast, children }: VirtualCardRowProps) {
  const edgeClasses = `${isFirst ? 'border-t' : ''} ${isLast ? 'border-b' : ''}`;
  return (
    <View className={`border-x border-outline bg-panel ${edgeClasses}`}>
      <View className={isFirst ? '' : 'border-t border-divider'}>{children}</View>
    </View>
  );
}
