import { useEffect, useRef } from 'react';
import type { PdfViewProps } from '../../../src/services/device/views';
import './pdfView.css';

export function PdfView({ path, accessibilityLabel }: PdfViewProps) {
  const pagesRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    let isCurrent = true;

    async function showPages() {
      const { renderPdfPages } = await import('./renderPdfPages');
      for await (const canvas of renderPdfPages(path)) {
        if (!isCurrent) {
          return;
        }
        pagesRef.current?.append(canvas);
      }
    }

    pagesRef.current?.replaceChildren();
    showPages().catch(error => {
      // The app may delete a file as soon as it stops showing it.
      if (isCurrent) {
        pagesRef.current?.replaceChildren(String(error));
        reportError(error);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [path]);

  return (
    <div className="system pdf-view">
      <div
        ref={pagesRef}
        role="document"
        aria-label={accessibilityLabel}
        tabIndex={0}
      />
    </div>
  );
}
