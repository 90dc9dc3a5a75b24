import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod/mini';

import { type Submission, useSubmit } from '@/hooks/forms/useSubmit';
import { type StepBack, useStepBack } from '@/hooks/useStepBack';
import { listFieldErrors } from '@/lib/forms/serverErrors';
import type { FormDefinition } from '@/lib/forms/types';

interface StepperFormOptions<Values extends FieldValues, Output> {
  definition: FormDefinition<Values>;
  schema: z.ZodMiniType<Output, Values>;
  defaultValues: Values;
  /** The submission that this one corrects. A correction opens on Review. */
  rejected?: { reason: string | null };
  /** `id` is the same on every attempt. */
  sendSubmission(values: Output, id: string): Promise<unknown>;
}

export interface Stepper extends StepBack {
  title: string;
  /** The form's steps, then Review. */
  stepLabels: string[];
  stepIndex: number;
  isReview: boolean;
  /** Whether the step was opened from Review, to which completing it returns. */
  isEditing: boolean;
  rejectionReason: string | null;
  submission: Submission;
  /** Validates the step and moves on; on Review, submits. */
  completeStep(): Promise<void>;
  editStep(stepIndex: number): void;
}

/** A form of several steps that ends in Review. Each step is validated as it is left. */
export function useStepperForm<Values extends FieldValues, Output>({
  definition: { title, steps, errorFields },
  schema,
  defaultValues,
  rejected,
  sendSubmission,
}: StepperFormOptions<Values, Output>): { form: UseFormReturn<Values, unknown, Output>; stepper: Stepper } {
  const reviewIndex = steps.length;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const [{ stepIndex, isEditing }, setCurrentStep] = useState({
    stepIndex: rejected ? reviewIndex : 0,
    isEditing: false,
  });
  const openStep = (index: number) => setCurrentStep({ stepIndex: index, isEditing: false });
  const editStep = (index: number) => setCurrentStep({ stepIndex: index, isEditing: true });

  // React Hook Form revalidates on change only after a submit, and leaving a step is not one.
  useEffect(() => {
    function revalidateInvalidFields(): void {
      const invalidFields = steps
        .flatMap((step) => step.fields)
        .filter((name) => form.getFieldState(name).invalid);
      if (invalidFields.length > 0) void form.trigger(invalidFields);
    }
    return form.subscribe({ formState: { values: true }, callback: revalidateInvalidFields });
  }, [form, steps]);

  /** Returns whether any step has an error. */
  function openFirstInvalidStep(): boolean {
    const index = steps.findIndex(({ fields }) => fields.some((name) => form.getFieldState(name).invalid));
    if (index >= 0) editStep(index);
    return index >= 0;
  }

  function showFieldErrors(error: unknown): boolean {
    const fieldNames: FieldPath<Values>[] = steps.flatMap((step) => step.fields);
    for (const { field, message } of listFieldErrors(error, fieldNames, errorFields)) {
      form.setError(field, { type: 'server', message });
    }
    return openFirstInvalidStep();
  }

  const { submission, submitValues, clearError } = useSubmit(sendSubmission, showFieldErrors);

  async function completeStep(): Promise<void> {
    const step = steps[stepIndex];
    if (!step) return form.handleSubmit(submitValues, openFirstInvalidStep)();
    if (!(await form.trigger(step.fields, { shouldFocus: true }))) return;
    clearError();
    if (!isEditing) return openStep(stepIndex + 1);
    await form.trigger();
    if (!openFirstInvalidStep()) openStep(reviewIndex);
  }

  const isOpen = submission.outcome === null;
  const { isDirty } = form.formState;
  const stepBack = useStepBack({
    onPreviousStep: isOpen && stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined,
    hasUnsavedInput: isOpen && isDirty,
    isBusy: submission.isPending,
  });

  return {
    form,
    stepper: {
      ...stepBack,
      title,
      stepLabels: [...steps.map((step) => step.label), 'Review'],
      stepIndex,
      isReview: stepIndex === reviewIndex,
      isEditing,
      rejectionReason: rejected?.reason ?? null,
      submission,
      completeStep,
      editStep,
    },
  };
}
