// The suites share one process, and so one build and one browser. The first reads seeded records that
// the second changes.
import './admin/pages.js';
import './admin/actions.js';
import './admin/signIn.js';
