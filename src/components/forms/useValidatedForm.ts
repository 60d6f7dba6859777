import { toErrorDetails } from '@cobbletale/domain';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@/api/apiError';
import { describeError, describeFieldError } from '@/i18n/errorMessages';

type FormOptions<Input extends FieldValues, Output> = {
  /** The endpoint's body schema, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Refusal codes to show beside a field. Any other failure becomes `failure`. */
  fieldByErrorCode?: Record<string, Path<NoInfer<Input>>>;
  onSubmit: (values: Output) => Promise<void>;
  /** Runs after `onSubmit` resolves, unless the user has left. Its identity must be stable. */
  onSuccess?: () => void;
};

export type FormSubmission = {
  submit: () => void;
  isSubmitting: boolean;
  isSubmitSuccessful: boolean;
  /** The user's wording of the last submission's failure. */
  failure: string | undefined;
};

function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = toErrorDetails(result.error).map((detail) => [
      detail.field,
      { type: detail.code, message: describeFieldError(detail) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Input> };
  };
}

export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  fieldByErrorCode = {},
  onSubmit,
  onSuccess,
}: FormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const form = useForm({ defaultValues, resolver: createResolver(schema) });
  const { isSubmitting, isSubmitSuccessful, errors } = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful) onSuccess?.();
  }, [isSubmitSuccessful, onSuccess]);

  const submitValidValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : '';
      // `SessionWatcher` opens sign-in, after which a message would be stale.
      const message = code === 'unauthenticated' ? undefined : describeError(error);
      form.setError(fieldByErrorCode[code] ?? 'root', { message }, { shouldFocus: true });
    }
  });

  return {
    ...form,
    isSubmitting,
    isSubmitSuccessful,
    failure: errors.root?.message,
    submit() {
      if (!isSubmitting) void submitValidValues();
    },
  };
}
