import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

type Subscribe = (listener: () => void) => () => void;

/**
 * Wraps `subscribe`, which must be memoized, so that its listener is skipped while the enclosing
 * screen is unfocused and is called once when the screen regains focus.
 */
export function useFocusedSubscription(subscribe: Subscribe): Subscribe {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (listener) => {
      if (!navigation) return subscribe(listener);
      const subscriptions = [
        subscribe(() => {
          if (navigation.isFocused()) listener();
        }),
        navigation.addListener('focus', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, subscribe],
  );
}

/** Like Zustand's `useStore`, for a store that changes on every poll: hidden screens stay idle. */
export function useFocusedStore<State, Slice>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selector: (state: State) => Slice,
): Slice {
  const subscribe = useFocusedSubscription(store.subscribe);
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
