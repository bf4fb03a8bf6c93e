import { Navigate } from 'react-router';
import { useStaffUser } from '../hooks/useStaffUser';
import { listMenuEntries } from './featureRoutes';
import { NotFoundPage } from './NotFoundPage';

export function LandingRedirect() {
  const [firstEntry] = listMenuEntries(useStaffUser().role);
  return firstEntry ? <Navigate to={firstEntry.path} replace /> : <NotFoundPage />;
}
