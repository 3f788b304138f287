import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components';

const MAX_SCALE = 6;
const STEP_SCALE = 3;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  source: ImageSource;
  placeholder?: ImageSource;
  label: string;
  /** Called with 1 for the next photo and -1 for the previous one, while the photo is not enlarged. */
  onSwipe: (step: number) => void;
  onLoadEnd: (hasFailed: boolean) => void;
}

/** Keeps the enlarged frame covering the screen. */
function limitOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(limit, Math.max(-limit, offset));
}

export function ZoomablePhoto({
  source,
  placeholder,
  label,
  onSwipe,
  onLoadEnd,
}: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function toggleZoom(focusX = width / 2, focusY = height / 2) {
    const nextScale = isZoomed ? 1 : STEP_SCALE;
    scale.set(withTiming(nextScale));
    x.set(withTiming((width / 2 - focusX) * (nextScale - 1)));
    y.set(withTiming((height / 2 - focusY) * (nextScale - 1)));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange));
      const scaleDelta = nextScale / scale.get() - 1;
      // The point between the fingers stays under them.
      x.set(limitOffset(x.get() + (x.get() + width / 2 - focalX) * scaleDelta, width, nextScale));
      y.set(limitOffset(y.get() + (y.get() + height / 2 - focalY) * scaleDelta, height, nextScale));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(isZoomed ? 2 : 1)
    .onChange(({ changeX, changeY }) => {
      x.set(limitOffset(x.get() + changeX, width, scale.get()));
      y.set(limitOffset(y.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isSuccess) => {
      const isSwipe = isSuccess && !isZoomed && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .runOnJS(true)
    .onStart((event) => toggleZoom(event.x, event.y));
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
          className="flex-1 overflow-hidden"
        >
          <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, transformStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={source}
              placeholder={placeholder}
              placeholderContentFit="contain"
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => onLoadEnd(false)}
              onError={() => onLoadEnd(true)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        variant="plain"
        color="white"
        label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
        onPress={() => toggleZoom()}
        className="absolute bottom-3 right-3 bg-inverse/70"
      />
    </GestureHandlerRootView>
  );
}
