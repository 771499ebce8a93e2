import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, zoomCamera } from '../utils/map/camera.js';

const MIN_PAN_DISTANCE = 6;

/**
 * `camera` is what the map is drawn for. During `gesture`, only `liveCamera` changes, on the UI thread, and
 * the map is redrawn when it ends. It follows `homeCamera` until the user moves it.
 */
export function useMapCamera(homeCamera, { width, height }) {
  const [movedCamera, setMovedCamera] = useState(null);
  const liveCamera = useSharedValue(homeCamera);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => {
    if (!movedCamera) liveCamera.set(homeCamera);
  }, [liveCamera, movedCamera, homeCamera]);

  const gesture = useMemo(() => {
    const commitCamera = () => {
      'worklet';
      scheduleOnRN(setMovedCamera, liveCamera.get());
    };
    const pan = Gesture.Pan()
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => liveCamera.set(panCamera(liveCamera.get(), changeX, changeY)))
      .onEnd(commitCamera);
    const pinch = Gesture.Pinch()
      // A pinch's own focal point is relative to the page in a browser; touches are relative to the view.
      .onTouchesMove(({ allTouches: [first, second = first] }) =>
        focalOffset.set({ x: (first.x + second.x - width) / 2, y: (first.y + second.y - height) / 2 }),
      )
      .onChange(({ scaleChange }) => {
        const { x, y } = focalOffset.get();
        liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, x, y));
      })
      .onEnd(commitCamera);
    return Gesture.Simultaneous(pan, pinch);
  }, [liveCamera, focalOffset, width, height]);

  function moveCamera(nextCamera) {
    liveCamera.set(nextCamera);
    setMovedCamera(nextCamera);
  }

  return { camera: movedCamera ?? homeCamera, liveCamera, gesture, moveCamera };
}
