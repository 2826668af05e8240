import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import * as camera from '@/services/device/camera';
import { onForegroundChange } from '@/services/device/foreground';
import { takeInterruption, whileAwaitingPicture } from '@/services/photos/interruption';
import { keepPicture } from '@/services/photos/keeping';
import { setPreparing, usePreparingPhoto } from '@/stores/photos';

export function usePhotoPicker({ id, value, onChange, max, returnTo }) {
  const pathname = usePathname();
  const [access, setAccess] = useState('undetermined');
  const busy = usePreparingPhoto(id);
  const [error, setError] = useState(null);
  const [hadTooMany, setHadTooMany] = useState(false);
  const room = max - value.length;

  async function keepEach(pick) {
    setError(null);
    const names = [];
    const picked = await pick();
    setHadTooMany(picked.length > room);
    for (const asset of picked.slice(0, room)) {
      setPreparing(id, true);
      await keepPicture(asset).then((name) => names.push(name), setError);
    }
    return names;
  }

  // Picking takes a while, and the form goes on changing meanwhile.
  const latest = useRef(null);
  async function add(pick) {
    const names = await keepEach(pick).catch((failure) => setError(failure) ?? []);
    setPreparing(id, false);
    if (names.length > 0) latest.current.onChange([...latest.current.value, ...names].slice(0, max));
  }
  useEffect(() => {
    latest.current = { value, onChange, add };
  });

  useEffect(() => {
    if (takeInterruption(id)) latest.current.add(camera.takePendingPictures);
  }, [id]);

  useEffect(() => {
    const readPermission = () => camera.getCameraAccess().then(setAccess);
    readPermission();
    return onForegroundChange(readPermission);
  }, []);

  const awaited = (pick) =>
    add(() => whileAwaitingPicture({ pickerId: id, url: returnTo ?? pathname }, pick));

  async function takePhoto() {
    const answer = await camera.requestCamera();
    setAccess(answer);
    if (answer === 'granted') await awaited(camera.takePicture);
  }

  return {
    hasCamera: camera.HAS_CAMERA,
    cameraDenied: access === 'denied' || access === 'blocked',
    canAskForCamera: access !== 'blocked',
    busy,
    error,
    hadTooMany,
    takePhoto,
    choosePhotos: () => awaited(() => camera.choosePictures(room)),
  };
}
