import type { Rank } from '@hub/domain/account/profile';
import { View } from 'react-native';
import { beltColors } from '@/constants/tokens';

/** A belt's end, with its bar and stripes. Decoration: the text beside it names the rank. */
export function BeltMark({ belt, stripes }: Rank) {
  return (
    <View
      aria-hidden
      className="h-4 w-14 flex-row justify-end overflow-hidden rounded-sm pr-2"
      style={{ backgroundColor: beltColors[belt] }}
    >
      <View className={`w-6 flex-row justify-end gap-0.5 pr-1 ${belt === 'black' ? 'bg-warm' : 'bg-page'}`}>
        {Array.from({ length: stripes }, (_, stripe) => (
          <View key={stripe} className="w-0.5 bg-text" />
        ))}
      </View>
    </View>
  );
}
