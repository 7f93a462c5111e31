import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders outside the app's React tree, as system UI does. Returns the unmount function. */
export function mountOverlay(content: ReactNode): () => void {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(content);
  return () => {
    root.unmount();
    container.remove();
  };
}

/** Shows a dialog until it calls `close`, and resolves to that call's argument. */
export function showDialog<Result = void>(
  renderDialog: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise(resolve => {
    const unmount = mountOverlay(
      renderDialog(result => {
        unmount();
        resolve(result);
      }),
    );
  });
}
