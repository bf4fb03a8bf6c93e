import { isFieldErrorCode } from '@buriti/contracts/fieldErrors';
import { Description, Field, Label } from '@headlessui/react';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorCode?: string;
  className?: string;
  /** A Headless UI control, which takes its accessible name and description from this frame. */
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorCode, className, children }: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <Field className={clsx('flex min-w-0 flex-col gap-1', className)}>
      <Label className="text-sm font-medium">{label}</Label>
      {children}
      {errorCode && (
        <Description role="alert" className="text-sm text-danger">
          {t(`fieldErrors.${isFieldErrorCode(errorCode) ? errorCode : 'invalid'}`)}
        </Description>
      )}
      {hint && <Description className="text-xs text-muted">{hint}</Description>}
    </Field>
  );
}
