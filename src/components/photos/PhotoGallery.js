import { useState } from 'react';

import { PhotoThumbnail } from './PhotoThumbnail.js';
import { PhotoViewer } from './PhotoViewer.js';
import { Inline } from '../ui/index.js';

/**
 * Thumbnails of local or server photos, each opening the full-screen viewer.
 *
 * @param {object} props
 * @param {string} props.title What the photos show.
 * @param {(photoKey: string) => import('react').ReactNode} [props.renderViewerFooter]
 * @param {import('react').ReactNode} [props.children] Shown after the last thumbnail.
 */
export function PhotoGallery({ title, photoKeys, size = 56, renderViewerFooter, children, style }) {
  const [openIndex, setOpenIndex] = useState(null);
  const isViewerOpen = openIndex !== null && openIndex < photoKeys.length;
  if (openIndex !== null && !isViewerOpen) {
    setOpenIndex(null);
  }

  return (
    <Inline shouldWrap style={style}>
      {photoKeys.map((photoKey, index) => (
        <PhotoThumbnail
          key={photoKey}
          photoKey={photoKey}
          label={`View photo ${index + 1}: ${title}`}
          size={size}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {children}
      {isViewerOpen && (
        <PhotoViewer
          title={title}
          photoKeys={photoKeys}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
          footer={renderViewerFooter?.(photoKeys[openIndex])}
        />
      )}
    </Inline>
  );
}
