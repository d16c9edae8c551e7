import { View } from 'react-native';

/** Lies over a chart: it says where a tap fell, and stands for the picture to a screen reader. */
export function TapArea({ description, onTap }: { description: string; onTap(x: number, y: number): void }) {
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="absolute inset-0 web:cursor-pointer"
      // A Pressable's event has no position on the web. A scroll takes the touch away before its release.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap(nativeEvent.locationX, nativeEvent.locationY)}
    />
  );
}
