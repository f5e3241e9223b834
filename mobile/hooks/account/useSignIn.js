import { useMutation } from '@tanstack/react-query';
import { requestSession } from '../../api/signIn.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { useSession } from '../../context/SessionContext.js';

export function useSignIn() {
  const httpClient = useHttpClient();
  const { startSession } = useSession();
  return useMutation({
    async mutationFn() {
      const config = await httpClient.sendPublicRequest('GET', '/config');
      const session = await requestSession(httpClient, config.signIn);
      if (session) await startSession(session);
    },
  });
}
