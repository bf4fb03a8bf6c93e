import type { Language } from '@buriti/contracts/fields';
import { Languages } from 'lucide-react';
import { useFormat } from '../../hooks/useFormat';
import { selectLanguage } from '../../locales/i18n';

const NATIVE_NAMES: Record<Language, string> = { 'pt-BR': 'Português', en: 'English' };

export function LanguageSwitch({ className }: { className: string }) {
  const otherLanguage = useFormat().language === 'en' ? 'pt-BR' : 'en';
  return (
    <button
      type="button"
      lang={otherLanguage}
      onClick={() => selectLanguage(otherLanguage)}
      className={className}
    >
      <Languages className="size-4" />
      {NATIVE_NAMES[otherLanguage]}
    </button>
  );
}
