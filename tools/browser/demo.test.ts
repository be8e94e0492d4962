// One process, so that the suites share a server and a browser.
import './suites/app';
import './suites/driving';
import './suites/alerts';
import './suites/lockScreen';
import './suites/sampleTrip';
