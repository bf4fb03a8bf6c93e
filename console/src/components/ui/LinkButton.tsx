import type { LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link } from 'react-router';
import { getButtonClasses, type ButtonVariant } from './buttonStyles';

interface LinkButtonProps extends ComponentProps<typeof Link> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

export function LinkButton({
  variant = 'primary',
  icon: Icon,
  className,
  children,
  ...props
}: LinkButtonProps) {
  return (
    <Link className={getButtonClasses(variant, className)} {...props}>
      {Icon && <Icon className="size-4 shrink-0" />}
      {children}
    </Link>
  );
}
