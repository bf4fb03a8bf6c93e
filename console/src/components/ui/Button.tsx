import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { getButtonClasses, type ButtonVariant } from './buttonStyles';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon: Icon,
  isBusy,
  className,
  onClick,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={getButtonClasses(variant, className)}
      {...props}
    >
      {isBusy && <LoaderCircle className="size-4 shrink-0 animate-spin" />}
      {!isBusy && Icon && <Icon className="size-4 shrink-0" />}
      {children}
    </button>
  );
}
