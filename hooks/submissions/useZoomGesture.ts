import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Pinch, drag and double-tap zoom. At scale 1, a horizontal swipe calls `onSwipe` with 1 or -1. */
export function useZoomGesture(onSwipe: (step: number) => void) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Limits the offsets so that the content always covers the frame. */
  function setTransform(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const maxX = (frame.get().width * (nextScale - 1)) / 2;
    const maxY = (frame.get().height * (nextScale - 1)) / 2;
    const getTarget = (value: number) =>
      isAnimated ? withTiming(value, { duration: durationsMs.transition }) : value;
    scale.set(getTarget(nextScale));
    offsetX.set(getTarget(clampValue(x, -maxX, maxX)));
    offsetY.set(getTarget(clampValue(y, -maxY, maxY)));
  }

  /** The point (`focalX`, `focalY`) of the frame stays still. */
  function zoomAround(factor: number, focalX: number, focalY: number, isAnimated: boolean): void {
    'worklet';
    const nextScale = clampValue(scale.get() * factor, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    const x = focalX - frame.get().width / 2;
    const y = focalY - frame.get().height / 2;
    setTransform(nextScale, x - (x - offsetX.get()) * ratio, y - (y - offsetY.get()) * ratio, isAnimated);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    zoomAround(scaleChange, focalX, focalY, false),
  );
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false),
    )
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => zoomAround(scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE, x, y, true));

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    onFrameLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => frame.set(layout),
    zoomBy: (factor: number) => zoomAround(factor, frame.get().width / 2, frame.get().height / 2, true),
  };
}
