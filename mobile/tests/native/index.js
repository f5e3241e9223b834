// Each of these files replaces the native half of libraries. Their JavaScript runs unchanged.
import './network.js';
import './views.js';
import './system.js';
import './browser.js';
import './dateTimePicker.js';
import './photos.js';
import './speech.js';
import './notifications.js';
import './location.js';
import './crashlytics.js';
