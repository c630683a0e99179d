import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

const RENDER_SCALE = 1.5;

async function loadDocument(uri) {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const response = await caches.match(uri);
  return getDocument({ data: await response.arrayBuffer() }).promise;
}

/** The canvas holds the page's text as fallback content, which tests can read. */
async function renderPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.role = 'img';
  canvas.ariaLabel = `PDF page ${pageNumber}`;
  await page.render({ canvasContext: canvas.getContext('2d'), viewport })
    .promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items.map(item => item.str).join(' ');
  return canvas;
}

export function PdfView({ uri, onPageChange, onError, style }) {
  const containerRef = useRef(null);
  const reportPage = useEffectEvent(onPageChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    const controller = new AbortController();
    const { signal } = controller;

    async function renderDocument() {
      const pdf = await loadDocument(uri);
      const pageCount = pdf.numPages;
      const handleScroll = () => {
        const { scrollTop, scrollHeight, clientHeight } = container;
        const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
        reportPage(1 + Math.round(progress * (pageCount - 1)), pageCount);
      };
      container.addEventListener('scroll', handleScroll, { signal });
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        const canvas = await renderPage(pdf, pageNumber);
        if (signal.aborted) {
          break;
        }
        container.append(canvas);
        handleScroll();
      }
      await pdf.destroy();
    }

    renderDocument().catch(error => signal.aborted || reportError(error));
    return () => {
      controller.abort();
      container.replaceChildren();
    };
  }, [uri]);

  return (
    <View style={style}>
      <div ref={containerRef} className="pdf-pages" />
    </View>
  );
}
