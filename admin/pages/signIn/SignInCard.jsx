import { Wordmark } from '../../components/layout/Wordmark.jsx';
import './SignInCard.css';

/** The frame of each page that shows before a staff member is signed in. */
export function SignInCard({ children }) {
  return (
    <main className="sign-in-page">
      <div className="card">
        <h1>
          <Wordmark />
        </h1>
        {children}
      </div>
    </main>
  );
}
