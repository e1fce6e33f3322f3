import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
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

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          closeLabel={request.cancelLabel}
          onClose={() => resolveRequest(false)}
          actions={
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'action'}
              onPress={() => resolveRequest(true)}
            />
          }
        >
          <SheetBody>
            <Text>{request.message}</Text>
          </SheetBody>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in a sheet and resolves to true if it is confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return requestConfirmation;
}
