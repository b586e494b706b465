import { View } from 'react-native';

const CELL_CLASSES = [
  ['bg-selected', 'bg-raised', 'bg-selected'],
  ['bg-selected', 'bg-gold', 'bg-selected'],
  ['bg-selected', 'bg-raised', 'bg-selected'],
];
const GAP_FRACTION = 1 / 16;

export function Logo({ size = 64 }: { size?: number }) {
  const gap = size * GAP_FRACTION;
  return (
    <View aria-hidden style={{ width: size, height: size, gap }}>
      {CELL_CLASSES.map((rowClasses, row) => (
        <View key={row} className="flex-1 flex-row" style={{ gap }}>
          {rowClasses.map((cellClass, column) => (
            <View key={column} className={`flex-1 ${cellClass}`} />
          ))}
        </View>
      ))}
    </View>
  );
}
