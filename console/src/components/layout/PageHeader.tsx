import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, type To } from 'react-router';
import { DocumentTitle } from './DocumentTitle';

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  backTo?: To;
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, backTo, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap items-center gap-3">
      <DocumentTitle title={title} />
      {backTo && (
        <Link
          to={backTo}
          aria-label={t('common.back')}
          className="grid size-11 shrink-0 place-items-center rounded-full bg-info-tint text-info hover:brightness-95"
        >
          <ArrowLeft className="size-5" />
        </Link>
      )}
      <div className="min-w-0 grow basis-52 wrap-anywhere md:max-xl:basis-88">
        <h1 className="font-heading text-xl font-bold sm:text-2xl">{title}</h1>
        {subtitle && <div className="text-sm text-muted">{subtitle}</div>}
      </div>
      {actions && (
        <div className="flex max-w-full flex-wrap items-center gap-2 max-sm:w-full max-sm:*:grow">
          {actions}
        </div>
      )}
    </div>
  );
}
