import { Dimensions, type EmitterSubscription, type ScaledSize } from 'react-native';
import { subscribeToSwitch, switches } from '../sharedState';

/** Reports the text scale switch as `fontScale`, which react-native-web fixes at 1. */
export function reportFontScale(): void {
  const getUnscaledSize = Dimensions.get.bind(Dimensions);
  const addUnscaledListener = Dimensions.addEventListener.bind(Dimensions);
  const scaledSizes = new WeakMap<ScaledSize, ScaledSize>();

  Dimensions.get = (dimension) => {
    const size = getUnscaledSize(dimension);
    const fontScale = switches.get().textScale;
    // Hooks compare sizes by identity, so an unchanged size must be the same object.
    if (scaledSizes.get(size)?.fontScale !== fontScale)
      scaledSizes.set(size, { ...size, fontScale });
    return scaledSizes.get(size) ?? size;
  };

  Dimensions.addEventListener = (type, handler) => {
    const notify = () =>
      handler({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const resizeSubscription = addUnscaledListener(type, notify);
    const unsubscribe = subscribeToSwitch((state) => state.textScale, notify);
    return {
      remove() {
        resizeSubscription.remove();
        unsubscribe();
      },
    } as EmitterSubscription;
  };
}
