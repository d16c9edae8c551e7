import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// Not ReanimatedSwipeable: in the exported web app it throws a WorkletsError as it mounts.
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  id: string;
  onDelete(id: string): void;
  /** `isSwiped` is for ignoring the click that ends a swipe made with a mouse. */
  children(isSwiped: boolean): ReactNode;
}

/** A swipe to the left uncovers a delete button. */
export function SwipeToDelete({ id, onDelete, children }: Props) {
  const { t } = useTranslation();
  const swipeable = useRef<Swipeable>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // A reused row must not stay open over another session.
  const shownId = useRef(id);
  useEffect(() => {
    if (shownId.current !== id && isSwiped) {
      swipeable.current?.reset();
      setIsSwiped(false);
    }
    shownId.current = id;
  }, [id, isSwiped]);

  const action = () => (
    <View className="w-24 pl-2">
      {isSwiped && (
        <Touchable
          onPress={() => onDelete(id)}
          className="flex-1 items-center justify-center gap-1 rounded-md bg-warm"
        >
          <Icon name="trash-outline" tone="page" />
          <Text variant="label" tone="page" className="font-bold">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={action}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}
