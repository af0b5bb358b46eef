import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FieldFrame, type Action } from '@/components';

interface SubmitButtonProps<Values extends FieldValues, Output> extends Action {
  control: Control<Values, unknown, Output>;
}

/** The footer of an online form. The form's `root` error appears above the button. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...action
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors } = useFormState({ control });
  return (
    <View className="flex-1 gap-2">
      {errors.root && <FieldFrame errorMessage={errors.root.message} />}
      <Button {...action} />
    </View>
  );
}
