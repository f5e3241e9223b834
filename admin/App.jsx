import { QueryClientProvider } from '@tanstack/react-query';
import { BrowserRouter, Route, Routes } from 'react-router';
import { queryClient } from './api/queryClient.js';
import { ToastProvider } from './context/ToastContext.jsx';
import { AuditLogPage } from './pages/auditLog/AuditLogPage.jsx';
import { DisputesPage } from './pages/disputes/DisputesPage.jsx';
import { FlagsPage } from './pages/flags/FlagsPage.jsx';
import { LiveMapPage } from './pages/map/LiveMapPage.jsx';
import { NotFoundPage } from './pages/NotFoundPage.jsx';
import { OverviewPage } from './pages/overview/OverviewPage.jsx';
import { PartnersPage } from './pages/partners/PartnersPage.jsx';
import { PaymentsPage } from './pages/payments/PaymentsPage.jsx';
import { SignInCallbackPage } from './pages/signIn/SignInCallbackPage.jsx';
import { StaffGuard } from './pages/signIn/StaffGuard.jsx';
import { SuspensionsPage } from './pages/users/SuspensionsPage.jsx';
import { UserPage } from './pages/users/UserPage.jsx';
import { UsersPage } from './pages/users/UsersPage.jsx';
import { VerificationPage } from './pages/verification/VerificationPage.jsx';

export function App() {
  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        <BrowserRouter basename={import.meta.env.BASE_URL}>
          <Routes>
            <Route path="sign-in" element={<SignInCallbackPage />} />
            <Route element={<StaffGuard />}>
              <Route index element={<OverviewPage />} />
              <Route path="map" element={<LiveMapPage />} />
              <Route path="verification/:itemId?" element={<VerificationPage />} />
              <Route path="flags/:itemId?" element={<FlagsPage />} />
              <Route path="disputes/:itemId?" element={<DisputesPage />} />
              <Route path="payments" element={<PaymentsPage />} />
              <Route path="users" element={<UsersPage />} />
              <Route path="users/:userId" element={<UserPage />} />
              <Route path="suspensions" element={<SuspensionsPage />} />
              <Route path="partners" element={<PartnersPage />} />
              <Route path="audit-log" element={<AuditLogPage />} />
              <Route path="*" element={<NotFoundPage />} />
            </Route>
          </Routes>
        </BrowserRouter>
      </ToastProvider>
    </QueryClientProvider>
  );
}
