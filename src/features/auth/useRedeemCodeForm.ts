import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import type { RedeemCodeRequest } from '@/api/generated/types.gen';
import { setRequestError } from '@/forms/requestErrors';
import { useServices } from '@/services/context';
import type { NetworkService } from '@/services/types';
import type { Credentials } from '@/session/credentials';
import { useSessionController } from '@/session/hooks';

import { redeemCodeSchema } from './schemas';

/** A form that exchanges a mailed code and a new password for a session. */
export function useRedeemCodeForm(
  redeemCode: (network: NetworkService, body: RedeemCodeRequest) => Promise<Credentials>,
  email = '',
): { control: Control<RedeemCodeRequest>; submitForm: () => Promise<void> } {
  const { network } = useServices();
  const controller = useSessionController();
  const form = useForm({
    resolver: zodResolver(redeemCodeSchema),
    defaultValues: { email, code: '', password: '' },
  });

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await controller.signIn(await redeemCode(network, values));
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return { control: form.control, submitForm };
}
