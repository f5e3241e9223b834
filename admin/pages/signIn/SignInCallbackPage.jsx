import { useQuery } from '@tanstack/react-query';
import { Navigate, useSearchParams } from 'react-router';
import { finishSignIn } from '../../api/signIn.js';
import { Spinner } from '../../components/feedback/Spinner.jsx';
import { SignInCard } from './SignInCard.jsx';
import { SignInPage } from './SignInPage.jsx';

export function SignInCallbackPage() {
  const [searchParams] = useSearchParams();
  // The code is single-use, so the query never runs again.
  const { data: returnPath, error } = useQuery({
    queryKey: ['signIn'],
    queryFn: () => finishSignIn(searchParams),
    staleTime: 'static',
  });

  if (returnPath) return <Navigate replace to={returnPath} />;
  if (error) return <SignInPage returnPath="/" previousError={error} />;
  return (
    <SignInCard>
      <Spinner />
    </SignInCard>
  );
}
