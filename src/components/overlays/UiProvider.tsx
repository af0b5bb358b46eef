import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type ConfirmOptions } from './confirmContext';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './Overlay';
import { ToastProvider } from './ToastProvider';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the sheets, confirm dialogs and toasts. Mount it once, around the navigator. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequests((queue) => [...queue, { options, resolve }])),
    [],
  );
  const [request] = requests;

  function handleAnswer(isConfirmed: boolean): void {
    setRequests((queue) => queue.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ToastProvider>
      <ConfirmContext value={confirm}>
        <OverlayHost>
          {children}
          {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
        </OverlayHost>
      </ConfirmContext>
    </ToastProvider>
  );
}
