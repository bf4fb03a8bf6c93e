import { useQuery } from '@tanstack/react-query';
import { sessionQuery } from '../api/sessionQuery';
import { ErrorState } from '../components/feedback/ErrorState';
import { ConsoleShell } from '../components/layout/ConsoleShell';
import { SplashScreen } from '../components/layout/SplashScreen';
import { SignInPage } from '../features/signIn/pages/SignInPage';
import { StaffUserContext } from '../hooks/useStaffUser';

/** Shows sign-in in place of the requested page. The URL stays, so that page opens afterwards. */
export function SessionGate() {
  const { data: user, error, refetch } = useQuery(sessionQuery);

  if (user) {
    return (
      <StaffUserContext value={user}>
        <ConsoleShell key={user.id} />
      </StaffUserContext>
    );
  }
  if (user === null) return <SignInPage />;
  if (!error) return <SplashScreen />;
  return (
    <main className="grid min-h-dvh place-items-center">
      <ErrorState error={error} onRetry={refetch} />
    </main>
  );
}
