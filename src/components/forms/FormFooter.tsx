import type { ReactElement } from 'react';

import { Button, PageFooter, type ButtonProps } from '@/design-system';

import { FormError } from './FormError';
import type { FormSubmission } from './useValidatedForm';

type FormFooterProps = Pick<ButtonProps, 'label' | 'variant' | 'disabled'> & {
  form: FormSubmission;
  /** The error of a choice that cannot take focus, and may be scrolled out of view. */
  choiceError?: string;
};

export function FormFooter({ form, choiceError, ...buttonProps }: FormFooterProps): ReactElement {
  const message = choiceError ?? form.failure;
  return (
    <PageFooter>
      {message ? <FormError message={message} className="text-center" /> : null}
      <Button isBusy={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </PageFooter>
  );
}
