import { useMutation } from '@tanstack/react-query';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { openSignInPage, requestSession } from '../../api/signIn.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { useSession } from '../../context/SessionContext.js';

export function useSignIn() {
  const httpClient = useHttpClient();
  const { startSession } = useSession();
  const linkUrl = useLinkingURL();
  const page = useMutation({ mutationFn: () => openSignInPage(httpClient) });
  const { mutate: exchangeCode, ...exchange } = useMutation({
    async mutationFn(url) {
      const session = await requestSession(httpClient, url);
      if (session) await startSession(session);
    },
  });

  // On Android the redirect is a link. It can arrive after the browser has reported `dismiss`, or
  // start a new process.
  const redirectUrl = page.data ?? linkUrl;
  useEffect(() => {
    if (redirectUrl) exchangeCode(redirectUrl);
  }, [redirectUrl, exchangeCode]);

  function signIn() {
    exchange.reset();
    page.mutate();
  }

  return {
    signIn,
    isPending: page.isPending || exchange.isPending,
    error: page.error ?? exchange.error,
  };
}
