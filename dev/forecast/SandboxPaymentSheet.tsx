import type { ReactElement } from 'react';
import { create } from 'zustand';

import { ActionButton } from '@/components/controls/ActionButton';
import { ModalSheet } from '@/components/layout/ModalSheet';

import type { SandboxOutcome } from './fake-billing.service';

const usePaymentStore = create<{ resolve: ((outcome: SandboxOutcome) => void) | null }>(() => ({
  resolve: null,
}));

export const chooseSandboxOutcome = (): Promise<SandboxOutcome> =>
  new Promise((resolve) => usePaymentStore.setState({ resolve }));

/** Lets a developer pick how a purchase ends. */
export const SandboxPaymentSheet = (): ReactElement | null => {
  const resolve = usePaymentStore((state) => state.resolve);
  if (!resolve) return null;
  const choose = (outcome: SandboxOutcome) => (): void => {
    usePaymentStore.setState({ resolve: null });
    resolve(outcome);
  };
  return (
    <ModalSheet title="Sandbox store" onClose={choose('cancel')}>
      <ActionButton label="Buy for 30 days" onPress={choose('purchase')} />
      <ActionButton
        variant="secondary"
        label="Buy, and expire in 10 seconds"
        onPress={choose('expireSoon')}
      />
      <ActionButton variant="secondary" label="Fail the payment" onPress={choose('error')} />
    </ModalSheet>
  );
};
