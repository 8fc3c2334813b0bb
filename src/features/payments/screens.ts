import { PaymentFormScreen } from './PaymentFormScreen';

declare module '../navigation' {
  interface Routes {
    /** A new payment can start from an invoice that it pays or writes off, or from a payment that it refunds. */
    PaymentForm: {
      projectId: string;
      paymentId?: string;
      invoiceId?: string;
      writeOff?: boolean;
      refundOf?: string;
    };
  }
}

export const paymentScreens = { PaymentForm: PaymentFormScreen };
