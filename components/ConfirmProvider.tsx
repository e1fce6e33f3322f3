import { createContext, type ReactNode, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);
const RequestContext = createContext<ConfirmRequest | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function resolveRequest(isConfirmed: boolean): void {
        resolve(isConfirmed);
        setRequest(null);
      }
      setRequest({ ...options, resolve: resolveRequest });
    });
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <RequestContext value={request}>{children}</RequestContext>
    </ConfirmContext>
  );
}

/** Draws the pending question. */
export function ConfirmOutlet(): ReactNode {
  const request = useContext(RequestContext);
  if (!request) return null;
  return (
    <Sheet
      title={request.title}
      closeLabel={request.cancelLabel}
      onClose={() => request.resolve(false)}
      actions={
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'action'}
          onPress={() => request.resolve(true)}
        />
      }
    >
      <SheetBody>
        <Text>{request.message}</Text>
      </SheetBody>
    </Sheet>
  );
}

/** Returns a function that asks a question in a sheet and resolves to true if it is confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return requestConfirmation;
}
