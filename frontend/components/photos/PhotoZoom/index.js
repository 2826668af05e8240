import { useState } from 'react';
import PhotoViewer from '@/components/photos/PhotoViewer';
import ZoomArea from '@/components/photos/ZoomArea';
import styles from './styles';

/** A photo that zooms in place, with a button for the full screen. */
export default function PhotoZoom({ style, ...photo }) {
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      <ZoomArea
        key={photo.name ?? photo.photoKey}
        photo={photo}
        style={[styles.area, style]}
        onExpand={() => setExpanded(true)}
      />
      {expanded && <PhotoViewer {...photo} onClose={() => setExpanded(false)} />}
    </>
  );
}
