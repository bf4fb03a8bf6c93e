import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from '../ui/IconTile';
import { DocumentTitle } from './DocumentTitle';

interface MessagePageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

export function MessagePage({ icon, title, message, children }: MessagePageProps) {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center gap-3 px-4 py-24 text-center">
      <DocumentTitle title={title} />
      <IconTile icon={icon} size="lg" />
      <h1 className="font-heading text-2xl font-bold">{title}</h1>
      <p className="mb-3 text-muted">{message}</p>
      {children}
    </div>
  );
}
