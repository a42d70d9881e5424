import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { CanvasProps } from './Canvas';
import { PlainCanvas } from './PlainCanvas';

const WebMap = lazy(() => import('./web/WebMap'));

/** The plain ground stands in where MapLibre cannot be fetched, or the browser has no WebGL. */
export function Canvas(props: CanvasProps) {
  const [failed, setFailed] = useState(false);
  const plain = <PlainCanvas {...props} />;
  return (
    <ErrorBoundary fallback={plain}>
      <Suspense>{failed ? plain : <WebMap {...props} onFail={() => setFailed(true)} />}</Suspense>
    </ErrorBoundary>
  );
}
