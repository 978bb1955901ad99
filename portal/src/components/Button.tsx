import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import styles from './Button.module.css';

interface Appearance {
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger' | 'highlight';
  icon?: LucideIcon;
}

type ButtonProps = ComponentProps<'button'> & Appearance & { isBusy?: boolean };

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

/** A natively disabled button drops the keyboard focus, so this one is only marked and inert. */
function BaseButton({ disabled, onClick, ...buttonProps }: ComponentProps<'button'>): ReactNode {
  return (
    <button
      type="button"
      aria-disabled={disabled}
      onClick={disabled ? ignoreClick : onClick}
      {...buttonProps}
    />
  );
}

export function Button({
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <BaseButton
      className={clsx(styles.button, styles[variant], className)}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle size={18} className={styles.spinner} /> : Icon && <Icon size={18} />}
      {children}
    </BaseButton>
  );
}

export function LinkButton({
  variant = 'primary',
  icon: Icon,
  className,
  children,
  ...linkProps
}: LinkProps & Appearance): ReactNode {
  return (
    <Link className={clsx(styles.button, styles[variant], className)} {...linkProps}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

type IconButtonProps = ComponentProps<'button'> & { icon: LucideIcon; label: string };

export function IconButton({ icon: Icon, label, ...buttonProps }: IconButtonProps): ReactNode {
  return (
    <BaseButton className={styles.icon} aria-label={label} title={label} {...buttonProps}>
      <Icon size={20} />
    </BaseButton>
  );
}
