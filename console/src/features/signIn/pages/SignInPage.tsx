import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../../components/layout/BrandMark';
import { DocumentTitle } from '../../../components/layout/DocumentTitle';
import { LanguageSwitch } from '../../../components/layout/LanguageSwitch';
import { Wordmark } from '../../../components/layout/Wordmark';
import { getButtonClasses } from '../../../components/ui/buttonStyles';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';

export function SignInPage() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <div className="grid min-h-dvh grid-rows-[auto_1fr] lg:grid-cols-[5fr_6fr] lg:grid-rows-1">
      <DocumentTitle title={t('signIn.title')} />
      <header className="relative flex flex-col justify-between gap-6 overflow-hidden bg-linear-to-br from-blue-600 via-blue-700 to-blue-800 p-6 text-white max-lg:rounded-b-header lg:p-12">
        <BrandMark className="absolute -top-4 -right-10 size-52 text-white/8 lg:top-24 lg:-right-28 lg:size-136" />
        <Wordmark />
        <div className="relative max-w-md">
          <p className="font-heading text-lg font-semibold lg:text-display lg:leading-tight">
            {t('signIn.tagline')}
          </p>
          <p className="mt-3 text-blue-100 max-lg:hidden">{t('signIn.audience')}</p>
        </div>
      </header>
      <main className="flex flex-col items-center gap-4 p-4 sm:justify-center">
        <div className="flex w-full max-w-md flex-col gap-2 rounded-card bg-card p-5 shadow-card sm:p-8">
          <h1 className="font-heading text-2xl font-bold">
            {isCodeSent ? t('signIn.codeTitle') : t('signIn.title')}
          </h1>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
          )}
        </div>
        <LanguageSwitch className={getButtonClasses('ghost')} />
      </main>
    </div>
  );
}
