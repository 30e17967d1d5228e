import { useState } from 'react';

import type { Camera } from './camera';

type CameraState = {
  camera: Camera;
  isMoved: boolean;
  moveCamera: (move: (camera: Camera) => Camera) => void;
  resetCamera: () => void;
};

/** Follows `fittedCamera` until the user moves the map, and again when `focusKey` changes. */
export function useCamera(fittedCamera: Camera, focusKey: string): CameraState {
  const [moved, setMoved] = useState<{ camera: Camera; focusKey: string } | null>(null);
  const isMoved = moved?.focusKey === focusKey;
  return {
    camera: isMoved ? moved.camera : fittedCamera,
    isMoved,
    moveCamera: (move) =>
      setMoved((previous) => ({
        camera: move(previous?.focusKey === focusKey ? previous.camera : fittedCamera),
        focusKey,
      })),
    resetCamera: () => setMoved(null),
  };
}
