import { NavLink, type To } from 'react-router';

interface TabsProps {
  label: string;
  tabs: { to: To; label: string }[];
}

export function Tabs({ label, tabs }: TabsProps) {
  return (
    <nav aria-label={label} className="flex flex-wrap border-b border-line">
      {tabs.map((tab) => (
        <NavLink
          key={tab.label}
          to={tab.to}
          end
          className="-mb-px flex min-h-11 items-center rounded-t-xl border-b-2 border-transparent px-3 sm:px-4 text-sm font-medium text-muted hover:bg-info-tint aria-[current=page]:border-primary aria-[current=page]:text-primary"
        >
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
