import { useEffect } from 'react';
import { IoLogOutOutline } from 'react-icons/io5';
import { NavLink, Outlet, useLocation } from 'react-router';
import { signOut } from '../../api/signIn.js';
import { useQueueCountsQuery } from '../../hooks/useQueueCounts.js';
import { formatNumber } from '../../utils/format.js';
import { SECTION_GROUPS } from '../../utils/sections.js';
import { Wordmark } from './Wordmark.jsx';
import './SiteLayout.css';

function SiteNavigation() {
  const { data: counts } = useQueueCountsQuery();
  return (
    <nav className="site-navigation" aria-label="Sections">
      {Object.entries(SECTION_GROUPS).map(([groupLabel, sections]) => (
        <div key={groupLabel}>
          <p className="section-label">{groupLabel}</p>
          {sections.map(({ path, label, Icon, countKey }) => (
            <NavLink key={path} to={path}>
              <Icon aria-hidden size={20} />
              {label}
              {counts?.[countKey] > 0 && (
                <span className="queue-count">{formatNumber(counts[countKey])}</span>
              )}
            </NavLink>
          ))}
        </div>
      ))}
    </nav>
  );
}

export function SiteLayout({ user }) {
  const { pathname } = useLocation();
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);

  return (
    <div className="site-layout">
      <header className="site-header">
        <Wordmark />
        <span className="site-user-name">{user.displayName}</span>
        <button type="button" onClick={signOut}>
          <IoLogOutOutline aria-hidden size={20} />
          Sign out
        </button>
      </header>
      <SiteNavigation />
      <main className="site-content stack">
        <Outlet />
      </main>
    </div>
  );
}
