// Gradle and Xcode run this before a release build.
import { apiUrl } from '../../app.json';
import { getReleaseApiUrl } from '../../src/config/apiUrl';

console.log(`Release build for ${getReleaseApiUrl(apiUrl)}`);
