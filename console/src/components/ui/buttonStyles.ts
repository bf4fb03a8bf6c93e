import clsx from 'clsx';

const VARIANT_CLASSES = {
  primary: 'bg-primary px-5 text-on-primary hover:brightness-110',
  secondary: 'bg-info-tint px-5 text-info hover:brightness-95',
  danger: 'bg-danger-tint px-5 text-danger hover:brightness-95',
  ghost: 'px-3 text-primary hover:bg-info-tint',
};

export type ButtonVariant = keyof typeof VARIANT_CLASSES;

export function getButtonClasses(variant: ButtonVariant, className?: string): string {
  return clsx(
    'inline-flex min-h-11 items-center justify-center gap-2 rounded-button py-2 font-heading text-sm font-semibold wrap-normal',
    'active:brightness-90 disabled:pointer-events-none disabled:opacity-50 motion-safe:active:scale-97',
    VARIANT_CLASSES[variant],
    className,
  );
}
