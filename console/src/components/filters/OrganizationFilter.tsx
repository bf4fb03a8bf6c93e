import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../form/FieldFrame';
import { OrganizationCombobox, type OrganizationKind } from '../form/OrganizationCombobox';

interface OrganizationFilterProps {
  kind: OrganizationKind;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

export function OrganizationFilter({ kind, value, onChange }: OrganizationFilterProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t(`common.${kind}`)} className="w-full sm:w-60">
      <OrganizationCombobox kind={kind} value={value} onChange={(id) => onChange(id ?? undefined)} />
    </FieldFrame>
  );
}
