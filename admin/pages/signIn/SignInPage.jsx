import { useMutation } from '@tanstack/react-query';
import { startSignIn } from '../../api/signIn.js';
import { Button } from '../../components/controls/Button.jsx';
import { ErrorNotice } from '../../components/feedback/Notice.jsx';
import { SignInCard } from './SignInCard.jsx';

export function SignInPage({ returnPath, previousError }) {
  const signIn = useMutation({ mutationFn: () => startSignIn(returnPath) });
  return (
    <SignInCard>
      <p>Verify listings, review flagged content and look after payments.</p>
      <ErrorNotice error={signIn.error ?? previousError} />
      <Button disabled={signIn.isPending} onClick={() => signIn.mutate()}>
        Sign in
      </Button>
    </SignInCard>
  );
}
