import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  width: number;
  height: number;
  /** While it is false, a drag belongs to the enclosing pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({ uri, width, height, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const bounds = { width, height, aspectRatio };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      transform.set(zoomTransform(current, current.scale * scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, bounds));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const current = transform.get();
      const target = zoomTransform(current, current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, { x, y }, bounds);
      transform.set(withTiming({ scale: target.scale, x: target.x, y: target.y }));
      scheduleOnRN(onZoomChange, target.scale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector touchAction="pan-x" gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <PhotoImage uri={uri} contentFit="contain" onLoad={setAspectRatio} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
