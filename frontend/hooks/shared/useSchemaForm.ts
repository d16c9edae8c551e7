import { toFieldErrors, type FieldErrors } from '@hub/domain/shared/errors';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '@/utils/ApiError';
import { failureText, fieldErrorText } from './failures';
import { useAction } from './useAction';

interface Options<Values, Output> {
  schema: z.ZodType<Output>;
  initial: Values;
  /** Turns what was typed into what the schema checks, such as "82,3" into 82.3. */
  toInput?(values: Values): unknown;
  onSubmit(output: Output): Promise<unknown>;
}

/** A form checked by a domain schema. The schema's and the server's errors both land at their fields. */
export function useSchemaForm<Values extends FieldValues, Output>(options: Options<Values, Output>) {
  const { schema, initial, toInput = (values) => values, onSubmit } = options;
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const values = form.watch();
  const [failure, setFailure] = useState<string>();
  // A ref, because a form that leaves as it saves is asked before the next render.
  const submitted = useRef(false);

  /** Returns whether every error found a field. An error inside a list or an object shows at that whole field. */
  function showAtFields(errors: FieldErrors): boolean {
    const found = Object.entries(errors).map(([path, error]) => {
      const [name = ''] = path.split('.');
      if (name in initial) form.setError(name as Path<Values>, { message: fieldErrorText(error) });
      return name in initial;
    });
    return found.length > 0 && found.every(Boolean);
  }

  const { run, busy } = useAction(async () => {
    form.clearErrors();
    setFailure(undefined);
    try {
      const parsed = schema.safeParse(toInput(form.getValues()));
      submitted.current = parsed.success;
      if (parsed.success) return await onSubmit(parsed.data);
      const fields = toFieldErrors(parsed.error.issues);
      throw new ApiError(400, { code: 'invalid_input', message: parsed.error.message, fields });
    } catch (error) {
      submitted.current = false;
      if (!(error instanceof ApiError && showAtFields(error.body.fields ?? {})))
        setFailure(failureText(error));
    }
  });

  /** The props of one input: `<TextField {...field('title')} />`. */
  const field = <Name extends Path<Values> & keyof Values>(name: Name) => ({
    value: values[name],
    error: form.getFieldState(name, form.formState).error?.message,
    onChange(value: Values[Name]) {
      form.setValue(name, value as PathValue<Values, Name>, { shouldDirty: true });
      form.clearErrors(name);
      submitted.current = false;
    },
  });

  return {
    values,
    field,
    submit: () => run(),
    busy,
    failure,
    isDirty: form.formState.isDirty,
    isSubmitted: () => submitted.current,
  };
}
