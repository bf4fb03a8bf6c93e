import { useState, type ReactNode, type SyntheticEvent } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../api/ApiError';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from '../feedback/Notice';

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => unknown;
  className?: string;
  /** Rendered below the failure notice. */
  actions?: ReactNode;
  /** Classes of the element that holds the failure notice and `actions`. */
  footerClassName?: string;
  children: ReactNode;
}

/** When `onSubmit` rejects, shows the server's field errors beside their fields, and the failure as a notice. */
export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  className,
  actions,
  footerClassName,
  children,
}: FormProps<Values, Output>) {
  const getErrorMessage = useErrorMessage();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      setSubmitError(error);
      const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
      fieldErrors.forEach(([name, message], index) => {
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
      });
    }
  }

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles events through portals, so a dialog's form would also submit the form that opened it.
    event.stopPropagation();
    if (isSubmitting) return;
    setSubmitError(null);
    void form.handleSubmit(submitValues)(event);
  }

  return (
    <form noValidate onSubmit={handleSubmit} className={className ?? 'flex flex-col gap-4'}>
      {children}
      <div className={footerClassName ?? 'contents'}>
        {submitError !== null && <Notice tone="danger">{getErrorMessage(submitError)}</Notice>}
        {actions}
      </div>
    </form>
  );
}
